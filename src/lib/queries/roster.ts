/** Dogs and categories. They are read before the first screen, so these hooks never wait. */
import { useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { readCategoryUse, readRoster } from '../db/roster';
import type { Category, Dog, Roster } from '../rules/types';
import { dbQuery } from './cache';

export const rosterQuery = dbQuery(['roster'], readRoster);

export function useRoster(): Roster {
  return useSuspenseQuery(rosterQuery).data;
}

/** For the screens behind onboarding, where there always is one. */
export function useActiveDog(): Dog {
  const { dogs, activeDogId } = useRoster();
  return dogs.find(({ id }) => id === activeDogId)!;
}

/** Hidden categories too, in the owner's order. */
export function useCategories(): Category[] {
  return useRoster().categories;
}

/** How many events and reminders a category has. Undefined until read. */
export function useCategoryUse(id: string): { events: number; reminders: number } | undefined {
  return useQuery({
    ...dbQuery(['events', 'use', id], (sql) => readCategoryUse(sql, id)),
    gcTime: 0,
  }).data;
}
