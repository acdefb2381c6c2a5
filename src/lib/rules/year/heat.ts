/** The heat map: each month as a small calendar, each day shaded by how full it was. */
import { twoDigits } from '../days';
import { countText } from '../text';
import { monthName } from './story';
import type { MonthCount, YearSummary } from './summary';

export const HEAT_LEVELS = 4;

/** `level` is 0 for a day with no events, and null for one before the first log or after the last. */
export type HeatCell = { date: number; column: number; row: number; level: number | null };
export type HeatMonth = { month: MonthCount; cells: HeatCell[]; label: string };
export type Heat = { months: HeatMonth[]; weeks: number };

/** Shades go by rank, so that one very full day doesn't wash out all the others. */
function levelsByCount(counts: number[]): Map<number, number> {
  const sorted = [...counts].sort((one, other) => one - other);
  const middle = (count: number): number =>
    (sorted.indexOf(count) + sorted.lastIndexOf(count) + 1) / 2 / sorted.length;
  return new Map(
    [...new Set(sorted)].map((count) => [count, Math.floor(middle(count) * HEAT_LEVELS) + 1]),
  );
}

/** `firstWeekday` is 0 for Sunday. */
export function heatOf(summary: YearSummary, firstWeekday: number): Heat {
  const { days, firstDay, lastDay, year } = summary;
  const levels = levelsByCount(days.map(({ count }) => count));
  const levelOn = new Map(days.map(({ day, count }) => [day, levels.get(count)!]));
  const months = summary.months.map((month) => {
    const start = new Date(month.start);
    const length = new Date(Date.UTC(year, start.getUTCMonth() + 1, 0)).getUTCDate();
    const lead = (start.getUTCDay() - firstWeekday + 7) % 7;
    const cells = Array.from({ length }, (_, index) => {
      const day = month.start.slice(0, 8) + twoDigits(index + 1);
      return {
        date: index + 1,
        column: (lead + index) % 7,
        row: Math.floor((lead + index) / 7),
        level: day < firstDay || day > lastDay ? null : (levelOn.get(day) ?? 0),
      };
    });
    const logged = `${countText(month.count, 'event')} on ${countText(month.daysLogged, 'day')}`;
    return { month, cells, label: `${monthName(month)}: ${month.count ? logged : 'no events'}` };
  });
  return { months, weeks: Math.max(...months.map(({ cells }) => cells.at(-1)!.row + 1)) };
}

/** Few months are drawn large, so that a short first year fills the same room as a whole one. */
export function heatColumns(months: number): number {
  return Math.ceil(Math.sqrt(months));
}
