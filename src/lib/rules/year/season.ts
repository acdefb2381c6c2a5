/** Years as spans of days, and the season in which Today offers a review. */
import type { Day } from '../types';

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Its first and last day. */
export function yearEdges(year: number): [Day, Day] {
  const digits = String(year).padStart(4, '0');
  return [`${digits}-01-01`, `${digits}-12-31`];
}

/** This year in December, last year in January, and otherwise none. */
export function seasonYear(today: Day): number | null {
  const month = today.slice(5, 7);
  if (month === '12') return yearOf(today);
  return month === '01' ? yearOf(today) - 1 : null;
}
