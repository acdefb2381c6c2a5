/** SQL for events. Every read goes through an index, so its cost doesn't grow with the history. */
import type { CareEvent, Day, EventWithPhotos, Instant, Moment, Outcome } from '../rules/types';
import { photos } from './photos';
import type { Sql, SqlValue } from './sql';
import { defineTable, selectRecords } from './table';

export const events = defineTable<CareEvent>('events', {
  id: 'plain',
  dogId: 'plain',
  categoryId: 'plain',
  occurredAt: 'plain',
  tzOffsetMin: 'plain',
  note: 'plain',
  outcome: 'plain',
  promptedAt: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});

const WITH_PHOTOS = `json_object(${events.pairs}, 'photos',
  (SELECT json_group_array(json_object(${photos.pairs}) ORDER BY photos.createdAt, photos.rowid)
   FROM photos WHERE eventId = events.id))`;

/** `rest` is the SQL that follows `FROM events`. */
export function selectWithPhotos(
  sql: Sql,
  rest: string,
  ...values: SqlValue[]
): Promise<EventWithPhotos[]> {
  return selectRecords(sql, `SELECT ${WITH_PHOTOS} AS record FROM events ${rest}`, ...values);
}

export async function readEvent(sql: Sql, id: string): Promise<EventWithPhotos | null> {
  const [event] = await selectWithPhotos(sql, 'WHERE id = ?', id);
  return event ?? null;
}

export type DayView = {
  /** The day's newest events, newest first. */
  feed: EventWithPhotos[];
  /** How many events the day has in all. */
  total: number;
  /** The latest event of all time, by category id. */
  latest: Record<string, Moment | null>;
};

/** All that Today shows, in one query. */
export async function readDayView(
  sql: Sql,
  dogId: string,
  day: Day,
  limit: number,
): Promise<DayView> {
  const [view] = await selectRecords<DayView>(
    sql,
    `WITH today AS (SELECT rowid AS row, occurredAt FROM events WHERE dogId = ? AND localDay = ?)
     SELECT json_object(
       'total', (SELECT count(*) FROM today),
       'feed', (SELECT json_group_array(${WITH_PHOTOS} ORDER BY occurredAt DESC, rowid DESC) FROM events
         WHERE rowid IN (SELECT row FROM today ORDER BY occurredAt DESC, row DESC LIMIT ?)),
       'latest', (SELECT json_group_object(categories.id,
         (SELECT json_object('occurredAt', occurredAt, 'tzOffsetMin', tzOffsetMin) FROM events
          WHERE categoryId = categories.id AND dogId = ? ORDER BY occurredAt DESC LIMIT 1))
         FROM categories)
     ) AS record`,
    dogId,
    day,
    limit,
    dogId,
  );
  return view!;
}

/** The closest other event of the same dog and category, if one lies within `within`. */
export async function readNeighbour(
  sql: Sql,
  event: CareEvent,
  within: number,
): Promise<Moment | null> {
  const { id, dogId, categoryId, occurredAt } = event;
  const [neighbour] = await events.select(
    sql,
    `WHERE categoryId = ? AND dogId = ? AND occurredAt BETWEEN ? AND ? AND id <> ?
     ORDER BY abs(occurredAt - ?) LIMIT 1`,
    categoryId,
    dogId,
    occurredAt - within,
    occurredAt + within,
    id,
    occurredAt,
  );
  return neighbour ?? null;
}

/** Resolves to false when the event is gone. An edit always moves `updatedAt` on, even on a clock set back. */
export async function storeOutcome(
  sql: Sql,
  id: string,
  outcome: Outcome,
  now: Instant,
): Promise<boolean> {
  const source = 'UPDATE events SET outcome = ?, updatedAt = max(?, updatedAt + 1) WHERE id = ?';
  return (await sql.run(source, outcome, now, id)) > 0;
}

export async function removeEvent(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM events WHERE id = ?', id);
}

/** Records a notification response. Resolves to false when it was already acted on. */
export async function claimResponse(sql: Sql, key: string, now: Instant): Promise<boolean> {
  return (await sql.run('INSERT OR IGNORE INTO handledResponses VALUES (?, ?)', key, now)) > 0;
}
