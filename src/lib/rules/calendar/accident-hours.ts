/** The hours of the day in which accidents cluster. */
import { chanceOfAtLeast, leastLikely, WAKING_HOURS } from './chance';

const WIDTHS = [1, 2, 3];
const MIN_ACCIDENTS = 4;
const MIN_SHARE = 1 / 3;

/** `within` of the `total` fell from hour `from` up to hour `to`, which past midnight is over 24. */
export type AccidentHours = { from: number; to: number; within: number; total: number };

/** `limit` is the highest chance at which accidents spread evenly over the day would do the same. */
export function findAccidentHours(minutes: number[], limit: number): AccidentHours | null {
  const total = minutes.length;
  const candidates = WIDTHS.flatMap((width) =>
    Array.from({ length: 24 }, (_, from) => ({
      from,
      to: from + width,
      within: minutes.filter((minute) => (minute / 60 - from + 24) % 24 < width).length,
    })),
  )
    .filter(({ within }) => within >= Math.max(MIN_ACCIDENTS, MIN_SHARE * total))
    .map((hours) => ({
      hours,
      chance: chanceOfAtLeast(hours.within, total, (hours.to - hours.from) / WAKING_HOURS),
    }));
  const best = leastLikely(candidates, limit);
  return best && { ...best.hours, total };
}
