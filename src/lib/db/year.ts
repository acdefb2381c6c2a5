/** SQL for Year in Review. Events are counted in the index by day; only those with photos are read. */
import type { Day } from '../rules/types';
import type { YearPhoto } from '../rules/year/mosaic';
import { yearEdges } from '../rules/year/season';
import type { YearCounts } from '../rules/year/summary';
import type { Sql } from './sql';
import { selectRecords } from './table';

export type YearScope = { year: number; dogIds: string[] };

export type YearView = YearCounts & {
  /** Those of the dogs asked for that have events in the year. */
  dogIds: string[];
  /** Every year in which any dog has events. */
  years: number[];
};

/** Starts a statement whose first values are a JSON list of dog ids, a first day and a last. */
const WITH_SCOPE = `WITH RECURSIVE chosen AS (SELECT value FROM json_each(?)),
  span (opens, closes) AS (VALUES (?, ?))`;
const WITHIN = 'BETWEEN (SELECT opens FROM span) AND (SELECT closes FROM span)';
const IN_SPAN = `dogId IN chosen AND localDay ${WITHIN}`;
// There are far fewer photos than events, and CROSS JOIN makes SQLite start from them.
const PHOTOS_IN_YEAR = `photos CROSS JOIN events ON events.id = eventId WHERE ${IN_SPAN}`;

function scopeValues({ year, dogIds }: YearScope): string[] {
  return [JSON.stringify(dogIds), ...yearEdges(year)];
}

export async function readYear(sql: Sql, scope: YearScope, pottyIds: string[]): Promise<YearView> {
  const [view] = await selectRecords<YearView>(
    sql,
    `${WITH_SCOPE},
     cells AS MATERIALIZED (
       SELECT dogId, localDay, categoryId, count(*) AS n, count(outcome) AS rated,
         sum(outcome IS 'success') AS success,
         categoryId IN (SELECT value FROM json_each(?)) AS potty
       FROM events WHERE ${IN_SPAN} GROUP BY dogId, localDay, categoryId),
     days AS (
       SELECT localDay, sum(n) AS n, sum(potty * success) AS success,
         sum(potty * (rated - success)) AS accident, sum(potty * (n - rated)) AS unrated
       FROM cells GROUP BY localDay),
     -- Each dog's first day in each year: one step through the index for a year.
     openings (dog, day) AS (
       SELECT id, (SELECT min(localDay) FROM events WHERE dogId = dogs.id) FROM dogs
       UNION ALL
       SELECT dog, (SELECT min(localDay) FROM events
         WHERE dogId = dog AND localDay > substr(day, 1, 4) || '-12-31')
       FROM openings WHERE day IS NOT NULL)
     SELECT json_object(
       'days', (SELECT json_group_array(json_object('day', localDay, 'count', n, 'success', success,
         'accident', accident, 'unrated', unrated) ORDER BY localDay) FROM days),
       'byCategory', (SELECT json_group_object(categoryId, n)
         FROM (SELECT categoryId, sum(n) AS n FROM cells GROUP BY categoryId)),
       'photos', (SELECT count(*) FROM ${PHOTOS_IN_YEAR}),
       'firstEver', (SELECT min(day) FROM openings WHERE dog IN chosen),
       'dogIds', (SELECT json_group_array(dog) FROM openings
         WHERE dog IN chosen AND day ${WITHIN}),
       'years', (SELECT json_group_array(DISTINCT CAST(substr(day, 1, 4) AS INTEGER))
         FROM openings WHERE day IS NOT NULL)
     ) AS record`,
    ...scopeValues(scope),
    JSON.stringify(pottyIds),
  );
  return view!;
}

export async function countEvents(sql: Sql, dogIds: string[], span: [Day, Day]): Promise<number> {
  const [row] = await sql.all<{ n: number }>(
    `${WITH_SCOPE} SELECT count(*) AS n FROM events WHERE ${IN_SPAN}`,
    JSON.stringify(dogIds),
    ...span,
  );
  return row!.n;
}

/** The year's photo records, oldest first. */
export async function readYearPhotos(sql: Sql, scope: YearScope): Promise<YearPhoto[]> {
  const [found] = await selectRecords<YearPhoto[]>(
    sql,
    `${WITH_SCOPE}
     SELECT json_group_array(json_object('name', localUri, 'day', localDay, 'categoryId', categoryId)
       ORDER BY localDay, occurredAt, photos.rowid) AS record
     FROM ${PHOTOS_IN_YEAR}`,
    ...scopeValues(scope),
  );
  return found!;
}

/** Of these dogs, the unarchived one with most events on `day`, or null when none has any. */
export async function readBusiestDog(sql: Sql, dogIds: string[], day: Day): Promise<string | null> {
  const [row] = await sql.all<{ dogId: string }>(
    `${WITH_SCOPE}
     SELECT dogId FROM events JOIN dogs ON dogs.id = dogId
     WHERE ${IN_SPAN} AND NOT archived
     GROUP BY dogId ORDER BY count(*) DESC, sortOrder LIMIT 1`,
    JSON.stringify(dogIds),
    day,
    day,
  );
  return row?.dogId ?? null;
}
