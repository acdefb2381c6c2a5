/** SQL for export and restore: whole tables, a page at a time. */
import { LISTS } from '../rules/backup/format';
import type { BackupRecords, ListName } from '../rules/backup/format';
import type { RestoreReport } from '../rules/backup/report';
import { MAX_PHOTOS } from '../rules/logging';
import type { Photo } from '../rules/types';
import { events, selectWithPhotos } from './events';
import { photos } from './photos';
import { reminders } from './reminders';
import { categories, dogs } from './roster';
import type { Sql } from './sql';

const TABLES = { dogs, categories, events, photos, reminders };
const PAGE = 4000;

export async function countRecords(sql: Sql): Promise<Record<ListName, number>> {
  const counts = LISTS.map((list) => `(SELECT count(*) FROM ${list}) AS ${list}`);
  const [row] = await sql.all<Record<ListName, number>>(`SELECT ${counts.join()}`);
  return row!;
}

/** Hands over a table's records in the order that they were stored. */
export async function eachPage(
  sql: Sql,
  list: ListName,
  take: (page: object[]) => void,
): Promise<void> {
  const [row] = await sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${list}`);
  for (let from = 0; from < (row!.last ?? 0); from += PAGE) {
    const page = await TABLES[list].select(
      sql,
      'WHERE rowid > ? AND rowid <= ?',
      from,
      from + PAGE,
    );
    if (page.length) take(page);
  }
}

/** Photos come back only to an event that wasn't edited since, and only while it has room. */
async function photosToAdd(sql: Sql, file: BackupRecords): Promise<Photo[]> {
  const stored = await selectWithPhotos(
    sql,
    'WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(file.photos.map(({ eventId }) => eventId)),
  );
  const byId = new Map(stored.map((event) => [event.id, event]));
  for (const { id, updatedAt } of file.events) {
    if ((byId.get(id)?.updatedAt ?? 0) > updatedAt) byId.delete(id);
  }
  return file.photos.filter((photo) => {
    const held = byId.get(photo.eventId)?.photos;
    if (!held || held.some(({ id }) => id === photo.id)) return false;
    return held.push(photo) <= MAX_PHOTOS;
  });
}

/** Merges by id: the later `updatedAt` wins, and records without one stay as stored. */
export async function mergeRecords(
  sql: Sql,
  file: BackupRecords,
  onProgress: (fraction: number) => void,
): Promise<Omit<RestoreReport, 'photosWithoutFile'>> {
  const before = await countRecords(sql);
  await dogs.add(sql, file.dogs);
  await categories.add(sql, file.categories);
  let written = 0;
  for (let from = 0; from < file.events.length; from += PAGE) {
    onProgress(from / file.events.length);
    const page = file.events.slice(from, from + PAGE);
    written += await events.put(sql, page, 'excluded.updatedAt > events.updatedAt');
  }
  await photos.add(sql, await photosToAdd(sql, file));
  await reminders.add(sql, file.reminders);

  const added = await countRecords(sql);
  for (const list of LISTS) added[list] -= before[list];
  return { added, updatedEvents: written - added.events };
}
