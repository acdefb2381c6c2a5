/** Saving, switching, deleting, skipping and snoozing reminders. Each commit sets off a refill. */
import { randomUUID } from 'expo-crypto';

import { write } from '../db/connection';
import { claimResponse } from '../db/events';
import { readTracked, reminders, removeReminder, storeSkip, storeSnooze } from '../db/reminders';
import type { Sql } from '../db/sql';
import { readZone } from '../device/region';
import { MINUTE } from '../rules/days';
import type { LogTarget } from '../rules/logging';
import { Refusal } from '../rules/refusal';
import type { ReminderDetails } from '../rules/reminders/draft';
import { dueSince, SNOOZE_MINUTES } from '../rules/reminders/timing';
import { isRunning } from '../rules/reminders/tracked';
import type { Instant, Reminder } from '../rules/types';
import { askToNotify, scheduler } from './notifications';

export const REMINDER_GONE = 'This reminder has been deleted.';

async function storedReminder(sql: Sql, id: string): Promise<Reminder> {
  const [reminder] = await reminders.select(sql, 'WHERE id = ?', id);
  if (!reminder) throw new Refusal(REMINDER_GONE);
  return reminder;
}

/** Changing any of these makes other times fire, and those that have passed were never missed. */
const TIMING = [
  'dogId',
  'categoryId',
  'type',
  'intervalMin',
  'activeFrom',
  'activeTo',
  'dailyTimes',
  'everyDays',
  'startDate',
] as const;

/**
 * The moment to ask for permission is when the owner has just asked to be reminded. Nothing waits
 * for the answer, and a failure shows on the Reminders tab.
 */
function arrange(reminder: Reminder): void {
  if (reminder.enabled) void Promise.allSettled([scheduler.schedule(reminder), askToNotify()]);
}

/** Edits the reminder with `id`, or adds one. */
export function saveReminder(details: ReminderDetails, id?: string): Promise<void> {
  return write(['reminders'], async (sql) => {
    const stored = id === undefined ? null : await storedReminder(sql, id);
    const retimed = TIMING.some((field) => String(stored?.[field]) !== String(details[field]));
    const reminder = {
      ...(stored ?? { id: randomUUID(), enabled: true, skippedAt: null }),
      ...details,
      armedAt: stored && !retimed ? stored.armedAt : Date.now(),
    };
    await reminders.put(sql, [reminder]);
    if (retimed) await storeSnooze(sql, reminder.id, null);
    return reminder;
  }).then(arrange);
}

export function switchReminder(id: string, enabled: boolean): Promise<void> {
  return write(['reminders'], async (sql) => {
    const reminder = { ...(await storedReminder(sql, id)), enabled, armedAt: Date.now() };
    await reminders.put(sql, [reminder]);
    await storeSnooze(sql, id, null);
    return reminder;
  }).then(arrange);
}

export function deleteReminder(id: string): Promise<void> {
  return write(['reminders'], (sql) => removeReminder(sql, id));
}

/** Skips what is due: one reminder, or all that a tile stands for. */
export function skipDue(which: LogTarget | { id: string }): Promise<void> {
  return write(['reminders'], async (sql) => {
    const now = Date.now();
    const zone = readZone();
    const ids = (await readTracked(sql))
      .filter(({ id, dogId, categoryId }) =>
        'id' in which ? id === which.id : dogId === which.dogId && categoryId === which.categoryId,
      )
      .filter((reminder) => dueSince(reminder, now, zone) !== null)
      .map(({ id }) => id);
    await storeSkip(sql, ids, now);
  });
}

export function undoSkip(ids: string[]): Promise<void> {
  return write(['reminders'], (sql) => storeSkip(sql, ids, null));
}

/** Resolves to when it fires again, or to null when the response with this key was already acted on. */
export function snoozeReminder(id: string, responseKey: string): Promise<Instant | null> {
  return write(['reminders'], async (sql) => {
    const now = Date.now();
    if (!(await claimResponse(sql, responseKey, now))) return null;
    const reminder = (await readTracked(sql)).find((each) => each.id === id);
    if (!reminder || !isRunning(reminder)) {
      throw new Refusal('Not snoozed: that reminder is no longer on.');
    }
    const until = now + SNOOZE_MINUTES * MINUTE;
    await storeSnooze(sql, id, until);
    return until;
  });
}
