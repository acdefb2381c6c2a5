/** Which of a year's photos make its mosaic, and how they share the rows. */
import { daysBetween } from '../days';
import type { Day } from '../types';

/** `name` is a file in the photo store. */
export type YearPhoto = { name: string; day: Day; categoryId: string };

/** Photos to a row, by how many there are. Every row is full. */
const ROWS = [[], [1], [2], [1, 2], [2, 2], [2, 3], [1, 2, 3], [2, 3, 2], [3, 2, 3], [3, 3, 3]];
const MOST = ROWS.length - 1;

/**
 * The photos nearest to evenly spaced days, so that one busy weekend can't take every place.
 * Those of potty events are usually for the vet, and show only when there are no others.
 */
export function pickMosaic(inOrder: YearPhoto[], pottyIds: string[]): YearPhoto[] {
  const keepsakes = inOrder.filter(({ categoryId }) => !pottyIds.includes(categoryId));
  const pool = keepsakes.length ? keepsakes : inOrder;
  if (pool.length <= MOST) return pool;
  const offsets = pool.map(({ day }) => daysBetween(pool[0]!.day, day));
  const taken = new Set<number>();
  for (let place = 0; place < MOST; place++) {
    const target = (offsets.at(-1)! * place) / (MOST - 1);
    const distance = (index: number): number =>
      taken.has(index) ? Infinity : Math.abs(offsets[index]! - target);
    taken.add(offsets.reduce((best, _, at) => (distance(at) < distance(best) ? at : best), 0));
  }
  return pool.filter((_, index) => taken.has(index));
}

export function mosaicRows(picked: YearPhoto[]): YearPhoto[][] {
  const rest = [...picked];
  return ROWS[picked.length]!.map((length) => rest.splice(0, length));
}
