/** SQL for dogs, categories and the selected dog. */
import type { Category, Dog, Roster } from '../rules/types';
import type { Sql } from './sql';
import { defineTable, selectRecords } from './table';

export const dogs = defineTable<Dog>('dogs', {
  id: 'plain',
  name: 'plain',
  birthDate: 'plain',
  photoUri: 'plain',
  archived: 'flag',
  createdAt: 'plain',
  sortOrder: 'plain',
});

export const categories = defineTable<Category>('categories', {
  id: 'plain',
  name: 'plain',
  icon: 'plain',
  color: 'plain',
  isPotty: 'flag',
  hidden: 'flag',
  sortOrder: 'plain',
  isDefault: 'flag',
});

/** The selected dog falls back to the first unarchived one, so it is valid whatever was stored. */
export async function readRoster(sql: Sql): Promise<Roster> {
  const [roster] = await selectRecords<Roster>(
    sql,
    `SELECT json_object(
      'dogs', (SELECT json_group_array(json_object(${dogs.pairs}) ORDER BY sortOrder, rowid) FROM dogs),
      'categories', (SELECT json_group_array(json_object(${categories.pairs}) ORDER BY sortOrder, rowid)
        FROM categories),
      'activeDogId', (SELECT dogs.id FROM dogs, settings WHERE NOT archived
        ORDER BY dogs.id IS NOT activeDogId, sortOrder, dogs.rowid LIMIT 1)
    ) AS record`,
  );
  return roster!;
}

export async function storeActiveDog(sql: Sql, dogId: string | null): Promise<void> {
  await sql.run('UPDATE settings SET activeDogId = ?', dogId);
}

/** Events of every dog count, archived ones too. */
export async function readCategoryUse(
  sql: Sql,
  id: string,
): Promise<{ events: number; reminders: number }> {
  const [use] = await sql.all<{ events: number; reminders: number }>(
    `SELECT (SELECT count(*) FROM events WHERE categoryId = ?) AS events,
       (SELECT count(*) FROM reminders WHERE ? IN (categoryId, triggerCategoryId)) AS reminders`,
    id,
    id,
  );
  return use!;
}

/** Its reminders go with it. */
export async function removeCategory(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM categories WHERE id = ?', id);
}
