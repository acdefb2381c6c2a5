/** Every figure of a year, worked out from its counts by day and by category. */
import { daysBetween, twoDigits } from '../days';
import type { PottyTally } from '../potty-rate';
import type { Category, Day } from '../types';
import { yearEdges, yearOf } from './season';

export type DayCount = PottyTally & { day: Day; count: number };

/** What the database counts for one year and one set of dogs. */
export type YearCounts = {
  /** Only the days with events, in order. */
  days: DayCount[];
  byCategory: Record<string, number>;
  photos: number;
  /** The day of these dogs' first event in any year. */
  firstEver: Day | null;
};

export type DayRun = { from: Day; to: Day; length: number };

/** `start` is the month's first day. */
export type MonthCount = PottyTally & { start: Day; count: number; daysLogged: number };

export type YearSummary = YearCounts & {
  year: number;
  inProgress: boolean;
  total: number;
  firstDay: Day;
  lastDay: Day;
  top: { category: Category; count: number }[];
  busiest: DayCount;
  streak: DayRun;
  potty: PottyTally;
  /** Consecutive days that each have a success and no accident. */
  cleanRun: DayRun | null;
  /** From the first month with events to the last, empty ones between included. */
  months: MonthCount[];
};

const TOP_PLACES = 3;

/** What a year is compared with: all of the year before, or as much of it as has passed of this one. */
export function spanBefore(year: number, today: Day): [Day, Day] {
  const [from, to] = yearEdges(year - 1);
  // Days compare as text, so a 29 February that never was still ends the span rightly.
  return [from, year === yearOf(today) ? from.slice(0, 4) + today.slice(4) : to];
}

/** The earliest of the longest runs of consecutive days. */
function longestRun(days: DayCount[]): DayRun | null {
  let best: DayRun | null = null;
  let start = 0;
  for (const [index, { day }] of days.entries()) {
    if (index > 0 && daysBetween(days[index - 1]!.day, day) > 1) start = index;
    const length = index - start + 1;
    if (!best || length > best.length) best = { from: days[start]!.day, to: day, length };
  }
  return best;
}

function addUp(days: DayCount[]): PottyTally & { count: number } {
  const sum = (field: keyof PottyTally | 'count'): number =>
    days.reduce((total, day) => total + day[field], 0);
  return {
    count: sum('count'),
    success: sum('success'),
    accident: sum('accident'),
    unrated: sum('unrated'),
  };
}

function monthsOf(days: DayCount[], first: Day, last: Day): MonthCount[] {
  const [from, to] = [Number(first.slice(5, 7)), Number(last.slice(5, 7))];
  return Array.from({ length: to - from + 1 }, (_, index) => {
    const month = `${first.slice(0, 4)}-${twoDigits(from + index)}`;
    const own = days.filter(({ day }) => day.startsWith(month));
    return { ...addUp(own), start: `${month}-01`, daysLogged: own.length };
  });
}

/** Null for a year with no events. Ties go to the earliest day, and to the order of `categories`. */
export function summarizeYear(
  counts: YearCounts,
  categories: Category[],
  today: Day,
): YearSummary | null {
  const { days, byCategory } = counts;
  const streak = longestRun(days);
  if (!streak) return null;
  const [firstDay, lastDay] = [days[0]!.day, days.at(-1)!.day];
  const { count: total, ...potty } = addUp(days);
  const counted = new Map(Object.entries(byCategory));
  const top = categories
    .map((category) => ({ category, count: counted.get(category.id) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count)
    .slice(0, TOP_PLACES);
  return {
    ...counts,
    year: yearOf(firstDay),
    inProgress: yearOf(firstDay) >= yearOf(today),
    total,
    firstDay,
    lastDay,
    top,
    busiest: days.reduce((best, day) => (day.count > best.count ? day : best)),
    streak,
    potty,
    cleanRun: longestRun(days.filter(({ success, accident }) => success > 0 && accident === 0)),
    months: monthsOf(days, firstDay, lastDay),
  };
}
