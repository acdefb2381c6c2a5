/** Adding, editing, ordering and deleting categories. */
import { randomUUID } from 'expo-crypto';

import { write } from '../db/connection';
import { categories, readCategoryUse, readRoster, removeCategory } from '../db/roster';
import type { CategoryDraft } from '../rules/category-draft';
import { Refusal } from '../rules/refusal';

/** Edits the category with `id`, or adds one at the end. */
export function saveCategory(draft: CategoryDraft, id?: string): Promise<void> {
  return write(['roster'], async (sql) => {
    const all = (await readRoster(sql)).categories;
    const sortOrder = (all.at(-1)?.sortOrder ?? -1) + 1;
    const stored = all.find((each) => each.id === id) ?? {
      id: randomUUID(),
      sortOrder,
      isDefault: false,
    };
    await categories.put(sql, [{ ...stored, ...draft }]);
  });
}

export function orderCategories(ids: string[]): Promise<void> {
  return write(['roster'], async (sql) => {
    const all = await categories.select(sql);
    await categories.put(
      sql,
      all.map((each) => ({ ...each, sortOrder: ids.indexOf(each.id) })),
    );
  });
}

export function deleteCategory(id: string): Promise<void> {
  return write(['roster', 'reminders'], async (sql) => {
    if ((await readCategoryUse(sql, id)).events) {
      throw new Refusal('A category with events can be hidden, but not deleted.');
    }
    await removeCategory(sql, id);
  });
}
