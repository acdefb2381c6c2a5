/** Calendar days and wall clocks. A day is never assumed to last 24 hours. */
import type { Day, Instant, Moment, TimeOfDay } from './types';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY_MINUTES = 24 * 60;
/** Exactly 24 hours, which a local day need not be. */
export const UTC_DAY = DAY_MINUTES * MINUTE;

/** A time zone: its offset at an instant, in minutes east of UTC. */
export type Zone = (at: Instant) => number;

/** The zone that `Date` is in. On a phone that goes stale, so the app asks `readZone` instead. */
export const deviceZone: Zone = (at) =>
  // `0 -` rather than a bare minus, which would turn UTC into -0.
  0 - new Date(at).getTimezoneOffset();

export function momentAt(at: Instant, zone: Zone): Moment {
  return { occurredAt: at, tzOffsetMin: zone(at) };
}

/** The day on which it happened, where it happened. */
export function dayOf({ occurredAt, tzOffsetMin }: Moment): Day {
  return new Date(occurredAt + tzOffsetMin * MINUTE).toISOString().slice(0, 10);
}

/** Minutes since midnight on the clock where it happened. */
export function minuteOf({ occurredAt, tzOffsetMin }: Moment): number {
  const minutes = Math.floor(occurredAt / MINUTE) + tzOffsetMin;
  return ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

export function dayAt(at: Instant, zone: Zone): Day {
  return dayOf(momentAt(at, zone));
}

export function addDays(day: Day, count: number): Day {
  return dayOf({ occurredAt: Date.parse(day) + count * UTC_DAY, tzOffsetMin: 0 });
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / UTC_DAY;
}

/** Every day from `from` to `to`, both included. */
export function daysIn(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) return false;
  return !Number.isNaN(Date.parse(value)) && addDays(value, 0) === value;
}

/**
 * The instant at which a zone's clock shows `minute` on `day`. A time in the spring gap moves
 * forward by the gap, and a time in the repeated hour is the first of the two.
 */
export function instantAt(day: Day, minute: number, zone: Zone): Instant {
  const wall = Date.parse(day) + minute * MINUTE;
  const before = zone(wall - UTC_DAY);
  const early = wall - before * MINUTE;
  if (zone(early) === before) return early;
  const after = zone(wall + UTC_DAY);
  const late = wall - after * MINUTE;
  return zone(late) === after ? late : early;
}

export function toMinute(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTimeOfDay(minute: number): TimeOfDay {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
