/** The figures behind the charts. */
import type { PottyTally } from './potty-rate';
import { successPercent } from './potty-rate';
import type { Category, Day, Instant } from './types';

export const CHART_RANGES = [7, 30, 90] as const;

/** One category's events on one day. */
export type DayCount = {
  day: Day;
  categoryId: string;
  count: number;
  success: number;
  accident: number;
  first: Instant;
  last: Instant;
};

export type Trends = {
  /** For each category with events, in the owner's order: a count for each day. */
  counts: { category: Category; values: number[]; total: number }[];
  potty: PottyTally;
  /** Percent for each day, and null for a day without outcomes. */
  rates: (number | null)[];
  averageGapMs: number | null;
};

const sum = (rows: DayCount[], field: 'count' | 'success' | 'accident'): number =>
  rows.reduce((total, row) => total + row[field], 0);

function tally(rows: DayCount[]): PottyTally {
  const [success, accident] = [sum(rows, 'success'), sum(rows, 'accident')];
  return { success, accident, unrated: sum(rows, 'count') - success - accident };
}

export function trendsOf(rows: DayCount[], days: Day[], categories: Category[]): Trends {
  const byDay = (some: DayCount[]): DayCount[][] =>
    days.map((day) => some.filter((row) => row.day === day));
  const counts = categories.flatMap((category) => {
    const own = rows.filter(({ categoryId }) => categoryId === category.id);
    const values = byDay(own).map((onDay) => sum(onDay, 'count'));
    return own.length ? [{ category, values, total: sum(own, 'count') }] : [];
  });
  const pottyIds = new Set(categories.filter(({ isPotty }) => isPotty).map(({ id }) => id));
  const potty = rows.filter(({ categoryId }) => pottyIds.has(categoryId));
  // Consecutive gaps add up to the time from the first event to the last.
  const gaps = sum(potty, 'count') - 1;
  const span =
    Math.max(...potty.map(({ last }) => last)) - Math.min(...potty.map(({ first }) => first));
  return {
    counts,
    potty: tally(potty),
    rates: byDay(potty).map((onDay) => successPercent(tally(onDay))),
    averageGapMs: gaps > 0 ? span / gaps : null,
  };
}

/** The top of an axis that holds `highest` and splits into `sections` whole, round steps. */
export function axisTop(highest: number, sections: number): number {
  const step = Math.max(1, Math.ceil(highest / sections));
  return sections * (step > 6 ? Math.ceil(step / 5) * 5 : step);
}
