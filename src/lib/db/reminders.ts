/** SQL for reminders. */
import { EARLY_LOG_MS } from '../rules/reminders/timing';
import type { Logs, Tracked } from '../rules/reminders/tracked';
import type { Delivery, Instant, Reminder } from '../rules/types';
import type { Sql } from './sql';
import { defineTable, selectRecords } from './table';

export const reminders = defineTable<Reminder>('reminders', {
  id: 'plain',
  dogId: 'plain',
  categoryId: 'plain',
  title: 'plain',
  type: 'plain',
  enabled: 'flag',
  intervalMin: 'plain',
  activeFrom: 'plain',
  activeTo: 'plain',
  dailyTimes: 'json',
  afterMin: 'plain',
  triggerCategoryId: 'plain',
  everyDays: 'plain',
  startDate: 'plain',
  endDate: 'plain',
  skipIfLogged: 'flag',
  armedAt: 'plain',
  skippedAt: 'plain',
});

/**
 * The arguments of a `json_object` of `Logs`, for a row `wanted` that names a dog, a category and
 * the category followed. Each log is one step into an index.
 */
const LOGS = `
  'latest', json((SELECT json_object('occurredAt', occurredAt, 'tzOffsetMin', tzOffsetMin, 'createdAt', createdAt)
    FROM events WHERE categoryId = wanted.own AND dogId = wanted.dog ORDER BY occurredAt DESC LIMIT 1)),
  'unpromptedAt', (SELECT max(occurredAt) FROM events
    WHERE categoryId = wanted.own AND dogId = wanted.dog AND promptedAt IS NULL
      AND occurredAt >= (SELECT max(occurredAt) - ${EARLY_LOG_MS} FROM events
        WHERE categoryId = wanted.own AND dogId = wanted.dog)),
  'triggeredAt', (SELECT max(occurredAt) FROM events
    WHERE categoryId = wanted.followed AND dogId = wanted.dog)`;

export async function readLogs(
  sql: Sql,
  dogId: string,
  categoryId: string,
  followedId: string,
): Promise<Logs> {
  const [logs] = await selectRecords<Logs>(
    sql,
    `SELECT json_object(${LOGS}) AS record FROM (SELECT ? AS dog, ? AS own, ? AS followed) AS wanted`,
    dogId,
    categoryId,
    followedId,
  );
  return logs!;
}

/** Every reminder with its latest logs, in the order added. */
export function readTracked(sql: Sql): Promise<Tracked[]> {
  return selectRecords(
    sql,
    `WITH wanted AS (SELECT id, dogId AS dog, categoryId AS own,
       iif(type = 'afterEvent', coalesce(triggerCategoryId, categoryId), categoryId) AS followed
       FROM reminders)
     SELECT json_object(${reminders.pairs}, ${LOGS},
       'snoozedUntil', snoozedUntil,
       'dogName', dogs.name,
       'triggerName', followed.name,
       'pausedBy', json(CASE
         WHEN dogs.archived THEN json_object('name', dogs.name, 'state', 'archived')
         WHEN own.hidden THEN json_object('name', own.name, 'state', 'hidden')
         WHEN followed.hidden THEN json_object('name', followed.name, 'state', 'hidden') END)
     ) AS record
     FROM reminders
     JOIN wanted ON wanted.id = reminders.id
     JOIN dogs ON dogs.id = wanted.dog
     JOIN categories AS own ON own.id = wanted.own
     JOIN categories AS followed ON followed.id = wanted.followed
     ORDER BY reminders.rowid`,
  );
}

export async function removeReminder(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM reminders WHERE id = ?', id);
}

export async function storeSkip(sql: Sql, ids: string[], at: Instant | null): Promise<void> {
  const source = 'UPDATE reminders SET skippedAt = ? WHERE id IN (SELECT value FROM json_each(?))';
  await sql.run(source, at, JSON.stringify(ids));
}

export async function storeSnooze(sql: Sql, id: string, until: Instant | null): Promise<void> {
  await sql.run('UPDATE reminders SET snoozedUntil = ? WHERE id = ?', until, id);
}

export type Arranged = Pick<Reminder, 'id'> & Omit<Delivery, 'snoozedUntil'>;

/** A record of the last refill, which nothing plans from. Rows that already agree are not written. */
export async function storeArranged(sql: Sql, arranged: Arranged[]): Promise<void> {
  await sql.run(
    `UPDATE reminders SET nextFireAt = value ->> 'nextFireAt', notificationIds = value ->> 'notificationIds'
     FROM json_each(?) WHERE reminders.id = value ->> 'id'
       AND (nextFireAt IS NOT value ->> 'nextFireAt' OR notificationIds <> value ->> 'notificationIds')`,
    JSON.stringify(arranged),
  );
}
