/** SQL for photo records. */
import type { Photo } from '../rules/types';
import type { Sql } from './sql';
import { defineTable } from './table';

export const photos = defineTable<Photo>('photos', {
  id: 'plain',
  eventId: 'plain',
  localUri: 'plain',
  width: 'plain',
  height: 'plain',
  createdAt: 'plain',
});

/** Deletes an event's photo records, but for those in `keptIds`. */
export async function removePhotosOf(sql: Sql, eventId: string, keptIds: string[]): Promise<void> {
  await sql.run(
    'DELETE FROM photos WHERE eventId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    eventId,
    JSON.stringify(keptIds),
  );
}

/** Those of `names` that no photo record and no dog refers to. */
export async function unusedFileNames(sql: Sql, names: string[]): Promise<string[]> {
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT localUri FROM photos EXCEPT SELECT photoUri FROM dogs`,
    JSON.stringify(names),
  );
  return rows.map(({ value }) => value);
}
