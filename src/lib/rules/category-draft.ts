/** A category while it is being added or edited, and what makes it fit to save. */
import * as z from 'zod/mini';

import * as fields from './fields';
import type { Category } from './types';

export type CategoryDraft = Pick<Category, 'name' | 'icon' | 'color' | 'isPotty' | 'hidden'>;

const folded = (name: string): string => name.normalize().toLowerCase();

/** `own` keeps its name even if a restore brought in another with the same. */
export function categoryDraftRules(
  all: Category[],
  own?: Category,
): z.ZodMiniType<CategoryDraft, CategoryDraft> {
  const taken = new Set(all.map(({ name }) => folded(name)));
  if (own) taken.delete(folded(own.name));
  return z.object({
    name: fields.categoryName.check(
      z.refine((name) => !taken.has(folded(name)), 'There is already a category with this name.'),
    ),
    icon: z.string(),
    color: fields.color,
    isPotty: fields.flag,
    hidden: fields.flag,
  });
}
