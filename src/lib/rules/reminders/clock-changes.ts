/** The times of day that a change of the clocks skips or repeats. */
import { DAY_MINUTES, minuteOf, UTC_DAY } from '../days';
import type { Zone } from '../days';
import type { Instant } from '../types';
import { LONGEST_GAP_MS } from './wall-times';

const LOOK_AHEAD_MS = 7 * UTC_DAY;

/** Gives a test of whether a minute of the day is skipped or repeated in the coming week. */
export function unsteadyMinutes(now: Instant, zone: Zone): (minute: number) => boolean {
  // A change that has just happened still has its repeated hour, or its moved times, ahead.
  let [from, to] = [now - LONGEST_GAP_MS, now + LOOK_AHEAD_MS];
  const [before, after] = [zone(from), zone(to)];
  if (before === after) return () => false;
  while (to - from > 1) {
    const middle = Math.floor((from + to) / 2);
    if (zone(middle) === before) from = middle;
    else to = middle;
  }
  const first = minuteOf({ occurredAt: to, tzOffsetMin: Math.min(before, after) });
  return (minute) => (minute - first + DAY_MINUTES) % DAY_MINUTES < Math.abs(after - before);
}
