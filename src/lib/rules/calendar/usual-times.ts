/** The clock times at which something happens day after day. */
import { DAY_MINUTES } from '../days';
import { middleOf } from './chance';

/** Minutes. Two logs this close count as the same time of day. */
export const NEAR = 30;
/** Minutes. Logs this close show how busy that part of the day is anyway. */
const AROUND = 180;
const MIN_DAYS = 5;
/** How far the count of near pairs must exceed luck: in standard deviations, and as a ratio. */
const MIN_DEVIATIONS = 6;
const MIN_RATIO = 1.4;
const ROUND_TO = 5;

type Log = { day: number; minute: number };

/** From one clock time to another the short way round, so that 23:50 is near 00:10. */
const signedGap = (from: number, to: number): number =>
  ((to - from + 1.5 * DAY_MINUTES) % DAY_MINUTES) - DAY_MINUTES / 2;
const gap = (one: number, other: number): number => Math.abs(signedGap(one, other));

/** A burst of logs is one occasion. That also bounds the work, however many were logged. */
function occasionsOf(days: number[][]): Log[] {
  return days.flatMap((minutes, day) => {
    const kept: Log[] = [];
    for (const minute of minutes) {
      if (minute - (kept.at(-1)?.minute ?? -Infinity) >= NEAR / 2) kept.push({ day, minute });
    }
    return kept;
  });
}

/**
 * Whether the days resemble each other. Pairs from different days are near far more often than
 * their surroundings explain, so that merely being awake from 7 to 22 is no routine.
 */
function isRoutine(logs: Log[]): boolean {
  let [pairs, around, near] = [0, 0, 0];
  for (const one of logs) {
    for (const other of logs) {
      if (other.day >= one.day) break;
      const apart = gap(one.minute, other.minute);
      pairs++;
      if (apart <= AROUND) around++;
      if (apart <= NEAR) near++;
    }
  }
  const byLuck = Math.max((pairs * 2 * NEAR) / DAY_MINUTES, (around * NEAR) / AROUND);
  return near >= MIN_RATIO * byLuck && near - byLuck >= MIN_DEVIATIONS * Math.sqrt(byLuck);
}

/** The time that the most days have a log near, the tightest such, moved to the middle of those logs. */
function busiestTime(logs: Log[]): { minute: number; days: number } {
  let best = { minute: 0, days: 0, spread: 0 };
  for (const { minute } of logs) {
    const nearest = new Map<number, number>();
    for (const log of logs) {
      const offset = signedGap(minute, log.minute);
      if (Math.abs(offset) <= Math.abs(nearest.get(log.day) ?? NEAR)) nearest.set(log.day, offset);
    }
    if (nearest.size < best.days) continue;
    const offsets = [...nearest.values()];
    const spread = offsets.reduce((sum, offset) => sum + Math.abs(offset), 0);
    if (nearest.size > best.days || spread < best.spread) {
      best = { minute: minute + middleOf(offsets), days: nearest.size, spread };
    }
  }
  const rounded = Math.round(best.minute / ROUND_TO) * ROUND_TO;
  return { minute: (rounded + DAY_MINUTES) % DAY_MINUTES, days: best.days };
}

/** `near` of the `total` logs lie within `NEAR` minutes of one of the `minutes`. */
export type UsualTimes = { minutes: number[]; near: number; total: number };

/** `days` holds each day's clock minutes in rising order. */
export function findUsualTimes(days: number[][]): UsualTimes | null {
  const logged = days.filter((minutes) => minutes.length).length;
  let logs = occasionsOf(days);
  if (logged < MIN_DAYS || !isRoutine(logs)) return null;

  // Half of the days, and more for what is so frequent that any hour would reach half.
  const crowding = Math.min((1.5 * logs.length * 2 * NEAR) / DAY_MINUTES, 0.75 * logged);
  const needed = Math.max(MIN_DAYS, logged / 2, crowding);
  const minutes: number[] = [];
  for (let time = busiestTime(logs); time.days >= needed; time = busiestTime(logs)) {
    const { minute } = time;
    if (minutes.every((known) => gap(known, minute) > NEAR)) minutes.push(minute);
    logs = logs.filter((log) => gap(log.minute, minute) > NEAR);
  }
  if (!minutes.length) return null;

  const all = days.flat();
  return {
    minutes: minutes.sort((one, other) => one - other),
    near: all.filter((each) => minutes.some((minute) => gap(each, minute) <= NEAR)).length,
    total: all.length,
  };
}
