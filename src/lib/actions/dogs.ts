/** Adding, editing, archiving and selecting dogs. */
import { randomUUID } from 'expo-crypto';

import { write } from '../db/connection';
import { categories, dogs, readRoster, storeActiveDog } from '../db/roster';
import { DEFAULT_CATEGORIES } from '../rules/category-set';
import type { DogDraft } from '../rules/dog-draft';
import { Refusal } from '../rules/refusal';
import { keepPicture, sweepPhotoFiles } from './photo-files';

export function selectDog(id: string): Promise<void> {
  return write(['roster'], (sql) => storeActiveDog(sql, id));
}

/** Edits the dog with `id`, or adds one and selects it. The first dog brings the default categories. */
export function saveDog({ name, birthDate, photo }: DogDraft, id?: string): Promise<void> {
  return write(['roster'], async (sql) => {
    const roster = await readRoster(sql);
    const stored = roster.dogs.find((dog) => dog.id === id);
    const photoUri = photo && typeof photo === 'object' ? await keepPicture(photo) : photo;
    const dog = stored ?? {
      id: randomUUID(),
      archived: false,
      createdAt: Date.now(),
      sortOrder: (roster.dogs.at(-1)?.sortOrder ?? -1) + 1,
    };
    await dogs.put(sql, [{ ...dog, name, birthDate, photoUri }]);
    if (!stored) await storeActiveDog(sql, dog.id);
    if (!roster.dogs.length) await categories.add(sql, DEFAULT_CATEGORIES);
  }).finally(sweepPhotoFiles);
}

export function setDogArchived(id: string, archived: boolean): Promise<void> {
  return write(['roster'], async (sql) => {
    const [dog] = await dogs.select(sql, 'WHERE id = ?', id);
    if (!dog) throw new Refusal('That dog isn’t in the app.');
    await dogs.put(sql, [{ ...dog, archived }]);
    const { activeDogId } = await readRoster(sql);
    if (!activeDogId)
      throw new Refusal(`${dog.name} is your only active dog, so can’t be archived.`);
    await storeActiveDog(sql, activeDogId);
  });
}
