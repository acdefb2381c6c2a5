/** How long after a meal the next potty break comes. */
import { CATEGORY_IDS } from '../category-set';
import { MINUTE } from '../days';
import type { Category, Instant } from '../types';
import { chanceOfAtLeast, leastLikely, middleOf, WAKING_HOURS } from './chance';

/** Minutes after a meal in which a break may count as following it. */
const WAITS = [15, 30, 45, 60, 90];
const MIN_MEALS = 5;
const MAX_CHANCE = 1e-5;
/** Meals this close are one sitting. */
const SITTING_MS = 30 * MINUTE;

/** A restored file may use its own ids, so the name identifies a meal too. */
export function isMeal({ id, name }: Category): boolean {
  return id === CATEGORY_IDS.meal || name.toLowerCase() === 'meal';
}

/** `followed` of the `total` meals had a break within `wait` minutes, typically after `typical`. */
export type MealToPotty = { typical: number; wait: number; followed: number; total: number };

/** Both lists are in rising order. `days` is the number of days that have a break. */
export function findMealToPotty(
  meals: Instant[],
  breaks: Instant[],
  days: number,
): MealToPotty | null {
  // A second helping before the same break is no second piece of evidence.
  const sittings = meals.filter(
    (meal, index) => (meals[index + 1] ?? Infinity) - meal > SITTING_MS,
  );
  let next = 0;
  const gaps = sittings.map((meal) => {
    while (next < breaks.length && breaks[next]! < meal) next++;
    return ((breaks[next] ?? Infinity) - meal) / MINUTE;
  });
  const perMinute = breaks.length / (days * WAKING_HOURS * 60);
  const candidates = WAITS.map((wait) => ({ wait, short: gaps.filter((gap) => gap <= wait) }))
    .filter(({ short }) => short.length >= Math.max(MIN_MEALS, gaps.length / 2))
    .map((each) => ({
      ...each,
      chance: chanceOfAtLeast(each.short.length, gaps.length, 1 - Math.exp(-perMinute * each.wait)),
    }));
  const best = leastLikely(candidates, MAX_CHANCE);
  if (!best) return null;
  const { wait, short } = best;
  return { typical: Math.round(middleOf(short)), wait, followed: short.length, total: gaps.length };
}
