/** Logging. A tile, the editor, a link and "Log now" all end in `addEvent`. */
import { randomUUID } from 'expo-crypto';

import { write } from '../db/connection';
import type { Topic } from '../db/connection';
import {
  claimResponse,
  events,
  readEvent,
  readNeighbour,
  removeEvent,
  storeOutcome,
} from '../db/events';
import { readRoster, storeActiveDog } from '../db/roster';
import type { Sql } from '../db/sql';
import { readZone } from '../device/region';
import { isMedication } from '../rules/category-set';
import { momentAt } from '../rules/days';
import { CLOSE_DOSE_MS, resolveTarget } from '../rules/logging';
import type { LogTarget } from '../rules/logging';
import { Refusal } from '../rules/refusal';
import type { CareEvent, Category, Dog, Instant, Moment, Outcome } from '../rules/types';
import { sweepPhotoFiles } from './photo-files';

export type Logged = {
  event: CareEvent;
  dog: Dog;
  category: Category;
  /** Another dose within the hour, which the owner should hear of. */
  closeDose: Moment | null;
};

/** The notification that a log answers. */
export type Prompt = {
  /** Unique to this response. A second log with the same key is dropped, even after Undo. */
  key: string;
  firedAt: Instant;
};

export const EVENT_GONE = 'This event has been deleted.';

/** Adds an event inside the caller's transaction, and selects its dog. */
export async function addEvent(
  sql: Sql,
  details: LogTarget & Moment & Partial<Pick<CareEvent, 'note' | 'outcome' | 'promptedAt'>>,
  changed: Topic[],
): Promise<Logged> {
  const roster = await readRoster(sql);
  const { dog, category } = resolveTarget(roster, details);
  const now = Date.now();
  const event: CareEvent = {
    id: randomUUID(),
    note: null,
    outcome: null,
    promptedAt: null,
    ...details,
    createdAt: now,
    updatedAt: now,
  };
  await events.add(sql, [event]);
  if (dog.id !== roster.activeDogId) {
    await storeActiveDog(sql, dog.id);
    changed.push('roster');
  }
  const closeDose = isMedication(category) ? await readNeighbour(sql, event, CLOSE_DOSE_MS) : null;
  return { event, dog, category, closeDose };
}

/** Logs at the current time. Resolves to null when `prompt` was already answered. */
export function logNow({ dogId, categoryId }: LogTarget, prompt?: Prompt): Promise<Logged | null> {
  const when = momentAt(Date.now(), readZone());
  const changed: Topic[] = ['events'];
  return write(changed, async (sql) => {
    if (prompt && !(await claimResponse(sql, prompt.key, when.occurredAt))) return null;
    return addEvent(
      sql,
      { dogId, categoryId, ...when, promptedAt: prompt?.firedAt ?? null },
      changed,
    );
  });
}

export function rateEvent(id: string, outcome: Outcome): Promise<void> {
  return write(['events'], async (sql) => {
    if (!(await storeOutcome(sql, id, outcome, Date.now()))) throw new Refusal(EVENT_GONE);
  });
}

/** Undo and Delete. The photo files go once the rows are gone for good. */
export async function deleteEvent(id: string): Promise<void> {
  const event = await write(['events'], async (sql) => {
    const stored = await readEvent(sql, id);
    await removeEvent(sql, id);
    return stored;
  });
  if (event?.photos.length) await sweepPhotoFiles();
}
