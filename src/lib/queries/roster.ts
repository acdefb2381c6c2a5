/** Dogs and categories. They are read before the first screen, so these hooks never wait. */
import { useSuspenseQuery } from '@tanstack/react-query';

import { readRoster } from '../db/roster';
import type { Category, Dog, Roster } from '../rules/types';
import { dbQuery } from './cache';

export const rosterQuery = dbQuery(['roster'], readRoster);

export function useRoster(): Roster {
  return useSuspenseQuery(rosterQuery).data;
}

// Shown for the one render in which a screen outlives Delete all data.
const NO_DOG: Dog = {
  id: '',
  name: '',
  birthDate: null,
  photoUri: null,
  archived: false,
  createdAt: 0,
  sortOrder: 0,
};

export function useActiveDog(): Dog {
  const { dogs, activeDogId } = useRoster();
  return dogs.find(({ id }) => id === activeDogId) ?? NO_DOG;
}

/** Hidden categories too, in the owner's order. */
export function useCategories(): Category[] {
  return useRoster().categories;
}
