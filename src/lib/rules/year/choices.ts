/** Which year and which dogs a review is of. An address can hold anything, so each has a fallback. */
import { visibleLength } from '../fields';
import { listText } from '../text';
import type { Day, Dog, Roster } from '../types';
import { yearOf } from './season';

export const ALL_DOGS = 'all';

/** Longer than this, a list of names no longer works as a title. */
const LONGEST_TITLE = 40;

export function chosenYear(asked: string | undefined, today: Day): number {
  return asked !== undefined && /^[1-9]\d{3}$/.test(asked) ? Number(asked) : yearOf(today);
}

/** Every year with events, the current one and the one on show, newest first. */
export function offeredYears(withEvents: number[], shown: number, today: Day): number[] {
  return [...new Set([...withEvents, shown, yearOf(today)])].sort((one, other) => other - one);
}

export function chosenDogs(asked: string | undefined, { dogs, activeDogId }: Roster): Dog[] {
  if (asked === ALL_DOGS) return dogs;
  const wanted = dogs.some(({ id }) => id === asked) ? asked : activeDogId;
  return dogs.filter(({ id }) => id === wanted);
}

/** "Biscuit", "Biscuit and Mochi" or "The whole pack". */
export function namesText(dogs: Dog[]): string {
  const names = listText(dogs.map(({ name }) => name));
  return dogs.length > 1 && visibleLength(names) > LONGEST_TITLE ? 'The whole pack' : names;
}
