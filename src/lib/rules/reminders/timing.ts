/** When a reminder fires next and since when it is due, given what has been logged. */
import { addDays, DAY_MINUTES, dayOf, HOUR, instantAt, MINUTE, minuteOf, momentAt } from '../days';
import type { Zone } from '../days';
import type { Instant } from '../types';
import { followsAnother, isRunning } from './tracked';
import type { Logs, Schedule, Tracked } from './tracked';
import { activeHours, lastWallTime, wallTimesAfter } from './wall-times';

export const SNOOZE_MINUTES = 10;
/** A log this long before a Daily time counts for that time. */
export const EARLY_LOG_MS = HOUR;

type Logged = Schedule & Logs;

/** An After event reminder's one time. Null while there is nothing to wait for. */
export function deadline(reminder: Logged, zone: Zone): Instant | null {
  const { triggeredAt, latest, afterMin } = reminder;
  if (triggeredAt === null) return null;
  // The dose that follows a meal was given early: asking for it again would invite a second one.
  if (followsAnother(reminder) && latest && latest.occurredAt > triggeredAt) return null;
  const at = triggeredAt + afterMin! * MINUTE;
  const hours = activeHours(reminder);
  if (!hours) return at;
  const moment = momentAt(at, zone);
  const minute = minuteOf(moment);
  if ((minute - hours.from + DAY_MINUTES) % DAY_MINUTES <= hours.span) return at;
  const day = addDays(dayOf(moment), minute < hours.from ? 0 : 1);
  return Math.max(at, instantAt(day, hours.from, zone));
}

function wasLoggedEarly({ type, unpromptedAt }: Logged, at: Instant): boolean {
  if (type !== 'daily' || unpromptedAt === null) return false;
  return unpromptedAt <= at && at - unpromptedAt <= EARLY_LOG_MS;
}

/** Whether "skip if already logged" silences this time. */
export function isSilenced(reminder: Logged, at: Instant): boolean {
  return reminder.skipIfLogged && wasLoggedEarly(reminder, at);
}

/** The times that will fire after `now`, in order. `minutes` narrows it to some times of day. */
export function* timesAfter(
  reminder: Logged,
  now: Instant,
  zone: Zone,
  minutes?: number[],
): Generator<Instant, void> {
  if (reminder.type === 'afterEvent') {
    const at = deadline(reminder, zone);
    if (at !== null && at > now) yield at;
    return;
  }
  for (const at of wallTimesAfter(reminder, now, zone, minutes)) {
    if (!isSilenced(reminder, at)) yield at;
  }
}

export function nextTimes(reminder: Logged, now: Instant, zone: Zone, count: number): Instant[] {
  const times = [];
  for (const at of timesAfter(reminder, now, zone)) if (times.push(at) === count) break;
  return times;
}

function isAnsweredSince({ latest, skippedAt }: Tracked, at: Instant): boolean {
  return Math.max(latest?.occurredAt ?? -Infinity, skippedAt ?? -Infinity) >= at;
}

/** The end of the last snooze, past or not, unless a log or a skip has made it pointless. */
export function snoozeEnd(reminder: Tracked): Instant | null {
  const { snoozedUntil } = reminder;
  if (snoozedUntil === null || !isRunning(reminder)) return null;
  return isAnsweredSince(reminder, snoozedUntil - SNOOZE_MINUTES * MINUTE) ? null : snoozedUntil;
}

/** The next notification, a snoozed one included. */
export function nextFire(reminder: Tracked, now: Instant, zone: Zone): Instant | null {
  if (!isRunning(reminder)) return null;
  const times = nextTimes(reminder, now, zone, 1);
  const snooze = snoozeEnd(reminder);
  if (snooze !== null && snooze > now) times.push(snooze);
  return times.length ? Math.min(...times) : null;
}

/** The latest fire time, for as long as neither a log nor a skip has answered it. */
export function dueSince(reminder: Tracked, now: Instant, zone: Zone): Instant | null {
  if (!isRunning(reminder)) return null;
  const derived = reminder.type === 'afterEvent';
  const at = derived ? deadline(reminder, zone) : lastWallTime(reminder, now, zone);
  if (at === null || at > now) return null;
  if (!derived && at <= (reminder.armedAt ?? -Infinity)) return null;
  return isAnsweredSince(reminder, at) || wasLoggedEarly(reminder, at) ? null : at;
}
