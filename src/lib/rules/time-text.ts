/** Times, dates and ages in words. */
import dayjs from 'dayjs';

import {
  dayOf,
  daysBetween,
  HOUR,
  MINUTE,
  minuteOf,
  toTimeOfDay,
  twoDigits,
  UTC_DAY,
} from './days';
import type { Zone } from './days';
import { countText } from './text';
import type { Day, Instant, Moment } from './types';

/** How the device tells the time. */
export type ClockStyle = { zone: Zone; uses24h: boolean };

/** "59m" or "2h 15m", never negative. */
export function spanText(ms: number): string {
  const minutes = Math.max(0, Math.floor(ms / MINUTE));
  return minutes < 60 ? `${minutes}m` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}

/** "2h 15m ago", and from 48 hours on the date. */
export function agoText(moment: Moment, now: Instant, today: Day): string {
  const elapsed = now - moment.occurredAt;
  if (elapsed < 48 * HOUR) return `${spanText(elapsed)} ago`;
  const day = dayOf(moment);
  // A tile has little room, and last December needs no year in January.
  return elapsed < 180 * UTC_DAY ? shortDate(day) : dateText(day, today);
}

/** "7:05 PM" or "19:05", from minutes since midnight. */
export function minuteText(minute: number, uses24h: boolean): string {
  if (uses24h) return toTimeOfDay(minute);
  const hour = Math.floor(minute / 60);
  return `${hour % 12 || 12}:${twoDigits(minute % 60)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Whether it happened at another offset than the viewer's clock had then. */
export function isFromElsewhere(moment: Moment, zone: Zone): boolean {
  return moment.tzOffsetMin !== zone(moment.occurredAt);
}

/** "UTC−8" or "UTC+5:30". */
export function offsetText(offset: number): string {
  const size = Math.abs(offset);
  const minutes = size % 60 ? `:${twoDigits(size % 60)}` : '';
  return `UTC${offset < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}

/** The clock time where it happened, marked with its offset when that is not the viewer's. */
export function momentText(moment: Moment, clock: ClockStyle): string {
  const time = minuteText(minuteOf(moment), clock.uses24h);
  return isFromElsewhere(moment, clock.zone) ? `${time} ${offsetText(moment.tzOffsetMin)}` : time;
}

/** A day in a Day.js pattern, such as `dddd, MMM D`. */
export function dayAs(day: Day, pattern: string): string {
  return dayjs(day).format(pattern);
}

/** "Jan 6". */
export function shortDate(day: Day): string {
  return dayAs(day, 'MMM D');
}

/** "Jan 6", with the year when it is not this one. */
export function dateText(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? shortDate(day) : dayAs(day, 'MMM D, YYYY');
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow" or "Mon, Jan 4". */
export function relativeDayText(day: Day, today: Day): string {
  return NEAR_DAYS[daysBetween(today, day)] ?? `${dayAs(day, 'ddd')}, ${dateText(day, today)}`;
}

export function monthsOld(birthDate: Day, on: Day): number {
  return dayjs(on).diff(birthDate, 'month');
}

/** A puppy's age in the unit that owners use for it: days, weeks, months, then years. */
export function ageText(birthDate: Day, on: Day): string {
  const days = Math.max(0, daysBetween(birthDate, on));
  if (days < 14) return countText(days, 'day');
  const months = monthsOld(birthDate, on);
  if (months < 4) return countText(Math.floor(days / 7), 'week');
  return months < 24 ? countText(months, 'month') : countText(Math.floor(months / 12), 'year');
}

export function salutation(minute: number): string {
  const hour = minute / 60;
  if (hour < 5) return 'Easy does it';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}
