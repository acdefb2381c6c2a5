/** The instants of Interval and Daily reminders, which follow the wall clock. */
import {
  addDays,
  DAY_MINUTES,
  dayAt,
  daysBetween,
  HOUR,
  instantAt,
  MINUTE,
  toMinute,
  UTC_DAY,
} from '../days';
import type { Zone } from '../days';
import type { Day, Instant } from '../types';
import type { Schedule } from './tracked';

/** The most that a change of the clocks moves a time. */
export const LONGEST_GAP_MS = 2 * HOUR;

/** Where the active hours start and how long they last, both in minutes. Null is all day. */
export function activeHours(schedule: Schedule): { from: number; span: number } | null {
  const { activeFrom, activeTo } = schedule;
  if (!activeFrom || !activeTo || activeFrom === activeTo) return null;
  const from = toMinute(activeFrom);
  return { from, span: (toMinute(activeTo) - from + DAY_MINUTES) % DAY_MINUTES };
}

/** The times of day that fire, as sorted minutes since midnight. */
export function firingMinutes(schedule: Schedule): number[] {
  if (schedule.type === 'daily') return schedule.dailyTimes!.map(toMinute);
  const from = toMinute(schedule.activeFrom ?? '00:00');
  const span = activeHours(schedule)?.span ?? DAY_MINUTES - 1;
  const minutes = [];
  for (let past = 0; past <= span; past += schedule.intervalMin!) {
    minutes.push((from + past) % DAY_MINUTES);
  }
  return minutes.sort(ascending);
}

const ascending = (one: number, other: number): number => one - other;

type Run = { start: Day | null; end: Day | null; step: number };

/** The days that fire. Only a Daily reminder can leave any out. */
export function runOf({ type, startDate, endDate, everyDays }: Schedule): Run {
  if (type !== 'daily') return { start: null, end: null, step: 1 };
  return { start: startDate, end: endDate, step: (startDate && everyDays) || 1 };
}

/** The firing day that is closest to `day` on the side that `round` picks. */
function alignedDay({ start, step }: Run, day: Day, round: (steps: number) => number): Day {
  return start ? addDays(start, step * round(daysBetween(start, day) / step)) : day;
}

function timesOn(day: Day, minutes: number[], zone: Zone): { times: Instant[]; end: Instant } {
  const start = instantAt(day, 0, zone);
  const end = instantAt(day, DAY_MINUTES, zone);
  // Asking the zone is the slow part, and only a day on which the clocks change needs it.
  const steady = end - start === UTC_DAY;
  const times = minutes.map((minute) =>
    steady ? start + minute * MINUTE : instantAt(day, minute, zone),
  );
  return { times, end };
}

/** The schedule's instants later than `after`, in order. `minutes` narrows it to some of its times. */
export function* wallTimesAfter(
  schedule: Schedule,
  after: Instant,
  zone: Zone,
  minutes = firingMinutes(schedule),
): Generator<Instant, void> {
  if (!minutes.length) return;
  const run = runOf(schedule);
  // A spring gap can move a time onto another one, past it, or over midnight.
  let carried: Instant[] = [];
  const earliest = dayAt(after - LONGEST_GAP_MS, zone);
  let day = alignedDay(run, earliest, (steps) => Math.max(0, Math.ceil(steps)));
  for (; !run.end || day <= run.end; day = addDays(day, run.step)) {
    const { times, end } = timesOn(day, minutes, zone);
    const ahead = [...new Set([...carried, ...times].filter((at) => at > after))].sort(ascending);
    carried = ahead.filter((at) => at >= end);
    yield* ahead.filter((at) => at < end);
  }
  yield* carried;
}

/** The schedule's latest instant up to `now`. */
export function lastWallTime(schedule: Schedule, now: Instant, zone: Zone): Instant | null {
  const run = runOf(schedule);
  const today = dayAt(now, zone);
  const minutes = firingMinutes(schedule);
  const last = alignedDay(run, run.end && run.end < today ? run.end : today, Math.floor);
  const passed = [last, addDays(last, -run.step)]
    .filter((day) => !run.start || day >= run.start)
    .flatMap((day) => timesOn(day, minutes, zone).times)
    .filter((at) => at <= now);
  return passed.length ? Math.max(...passed) : null;
}
