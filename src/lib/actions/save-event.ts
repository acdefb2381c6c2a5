/** Saving from the Event Editor: the event and its photos, whole or not at all. */
import { randomUUID } from 'expo-crypto';

import { write } from '../db/connection';
import type { Topic } from '../db/connection';
import { events, readEvent } from '../db/events';
import { photos, removePhotosOf } from '../db/photos';
import { categories } from '../db/roster';
import type { Sql } from '../db/sql';
import type { EventDraft } from '../rules/event-draft';
import { Refusal } from '../rules/refusal';
import type { CareEvent } from '../rules/types';
import { addEvent, EVENT_GONE } from './log-event';
import type { Logged } from './log-event';
import { keepPicture, sweepPhotoFiles } from './photo-files';

type Details = Omit<CareEvent, 'id' | 'promptedAt' | 'createdAt' | 'updatedAt'>;

/** An event that enters a category without outcomes loses its own. */
async function detailsOf(sql: Sql, draft: EventDraft, stored?: CareEvent): Promise<Details> {
  const { dogId, categoryId, when, note, outcome } = draft;
  const [category] = await categories.select(sql, 'WHERE id = ?', categoryId);
  const keepsOutcome = category?.isPotty || stored?.categoryId === categoryId;
  return { dogId, categoryId, ...when, note: note || null, outcome: keepsOutcome ? outcome : null };
}

async function storePhotos(sql: Sql, eventId: string, draft: EventDraft): Promise<void> {
  await removePhotosOf(
    sql,
    eventId,
    draft.photos.flatMap((photo) => ('id' in photo ? [photo.id] : [])),
  );
  for (const picture of draft.photos) {
    if ('id' in picture) continue;
    const { width, height } = picture;
    const localUri = await keepPicture(picture);
    await photos.add(sql, [
      { id: randomUUID(), eventId, localUri, width, height, createdAt: Date.now() },
    ]);
  }
}

export function createEvent(draft: EventDraft): Promise<Logged> {
  const changed: Topic[] = ['events'];
  return write(changed, async (sql) => {
    const logged = await addEvent(sql, await detailsOf(sql, draft), changed);
    await storePhotos(sql, logged.event.id, draft);
    return logged;
  }).finally(sweepPhotoFiles);
}

export function updateEvent(id: string, draft: EventDraft): Promise<void> {
  return write(['events'], async (sql) => {
    const stored = await readEvent(sql, id);
    if (!stored) throw new Refusal(EVENT_GONE);
    // Restore keeps the later `updatedAt`, so it must move on even when the clock was set back.
    const updatedAt = Math.max(Date.now(), stored.updatedAt + 1);
    await events.put(sql, [{ ...stored, ...(await detailsOf(sql, draft, stored)), updatedAt }]);
    await storePhotos(sql, id, draft);
  }).finally(sweepPhotoFiles);
}
