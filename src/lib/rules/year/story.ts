/** The year in words. A part that the data doesn't support is null. */
import { basisText, rateText, successPercent } from '../potty-rate';
import { countText, numberText } from '../text';
import { ageText, dayAs, shortDate } from '../time-text';
import type { Day, Dog } from '../types';
import { yearEdges, yearOf } from './season';
import type { DayRun, MonthCount, YearSummary } from './summary';

export type Passage = { title: string; detail: string };

/** With fewer rated breaks than this, one accident would swing a month's rate too far to quote. */
export const RATED_FOR_TREND = 5;

export const monthName = ({ start }: MonthCount): string => dayAs(start, 'MMMM');

export function runDates({ from, to }: Pick<DayRun, 'from' | 'to'>): string {
  return from === to ? shortDate(from) : `${shortDate(from)} – ${shortDate(to)}`;
}

export function yearTitle({ year, inProgress }: YearSummary): string {
  return `${year} ${inProgress ? 'so far' : 'in review'}`;
}

export function openingLine({ days, firstDay, firstEver, inProgress }: YearSummary): string {
  const care = `${countText(days.length, 'day')} of care`;
  const line = inProgress ? `${care}, and counting.` : `${care}, side by side.`;
  return firstDay === firstEver ? `It all began on ${dayAs(firstDay, 'MMMM D')}.\n${line}` : line;
}

export function fullestMonth({ months }: YearSummary): MonthCount | null {
  if (months.length < 2) return null;
  return months.reduce((best, month) => (month.count > best.count ? month : best));
}

export type Training = Passage & { first: MonthCount; last: MonthCount };

/** Compares the first and the last month that have enough rated breaks. */
export function trainingProgress({ months }: YearSummary): Training | null {
  const rated = months.filter(({ success, accident }) => success + accident >= RATED_FOR_TREND);
  if (rated.length < 2) return null;
  const [first, last] = [rated[0]!, rated.at(-1)!];
  const title =
    successPercent(first) === successPercent(last)
      ? `${rateText(first)} in ${monthName(first)}, and again in ${monthName(last)}`
      : `From ${rateText(first)} in ${monthName(first)} to ${rateText(last)} in ${monthName(last)}`;
  const detail = [first, last].map((month) => `${monthName(month)}: ${basisText(month)}`);
  return { title, detail: detail.join('\n'), first, last };
}

export function cleanRunPassage({ cleanRun }: YearSummary): Passage | null {
  if (!cleanRun || cleanRun.length < 2) return null;
  return {
    title: `${cleanRun.length} accident-free days in a row`,
    detail: `${runDates(cleanRun)}, every day rated`,
  };
}

/** A first year starts with the first log, and an archived dog's ends with the last. */
export function agePassage(summary: YearSummary, dog: Dog, today: Day): Passage | null {
  const { birthDate, archived } = dog;
  const { year, inProgress, firstDay, lastDay, firstEver } = summary;
  const [january, december] = yearEdges(year);
  const start = firstDay === firstEver ? firstDay : january;
  const to = archived || lastDay > today ? lastDay : inProgress ? today : december;
  if (birthDate === null || birthDate > to) return null;
  const from = birthDate > start ? birthDate : start;
  const [young, old] = [ageText(birthDate, from), ageText(birthDate, to)];
  return {
    title: young === old ? `${old} old` : `From ${young} to ${old} old`,
    detail: runDates({ from, to }),
  };
}

/** `before` is the number of events in the span that `spanBefore` gives. */
export function changePassage(summary: YearSummary, before: number, today: Day): Passage | null {
  const { year, total, firstEver } = summary;
  if (before === 0) return null;
  const partWay = year === yearOf(today);
  const gap = Math.abs(total - before);
  const way = total > before ? 'more' : 'fewer';
  const then = partWay ? `by this day in ${year - 1}` : `in ${year - 1}`;
  const until = partWay ? ` up to ${shortDate(today)}` : '';
  // Without this, a first year of twelve days would look like a year of neglect.
  const began =
    firstEver !== null && firstEver > yearEdges(year - 1)[0]
      ? `, starting on ${shortDate(firstEver)}`
      : '';
  return {
    title: gap
      ? `${countText(gap, `${way} event`)} than ${then}`
      : `Just as many events as ${then}`,
    detail: `${year - 1} had ${numberText(before)}${until}${began}`,
  };
}
