/** A notification as the app asks for it: its identifier, its trigger and its words. */
import { dayOf, HOUR, minuteOf, momentAt } from '../days';
import type { Zone } from '../days';
import { dayAs, momentText, shortDate } from '../time-text';
import type { ClockStyle } from '../time-text';
import type { Instant } from '../types';
import { dueSince, snoozeEnd } from './timing';
import type { Tracked } from './tracked';
import { gapText } from './words';

/** Once at an instant, or every day at a minute of the wall clock. */
export type Trigger = { at: Instant } | { minute: number };

/** What a notification is about. It travels with the notification and comes back with a response. */
export type Subject = { reminderId: string; dogId: string; categoryId: string };

export type NotificationRequest = {
  id: string;
  trigger: Trigger;
  subject: Subject;
  title: string;
  body: string;
};

export const RUN_OUT_NOTICE = 'Open the app to keep reminders coming';

/** Without exact alarms, Android may deliver this late. */
const LATE_MS = HOUR;

const idOf = ({ id }: Tracked, trigger: Trigger): string =>
  'at' in trigger ? `${id}.at.${trigger.at}` : `${id}.daily.${trigger.minute}`;

const snoozeIdOf = ({ id }: Tracked, at: Instant): string => `${id}.snooze.${at}`;

/** The words are fixed when they are scheduled, so they never say "today" or "ago". */
function bodyOf(reminder: Tracked, clock: ClockStyle): string {
  const { type, latest } = reminder;
  if (type === 'interval') return `Every ${gapText(reminder.intervalMin!)}.`;

  if (type === 'daily' && latest) {
    const day = dayOf(latest);
    return `Last logged ${dayAs(day, 'ddd')} ${momentText(latest, clock)} (${shortDate(day)}).`;
  }
  if (type === 'daily') return 'Not logged yet.';
  return `At least ${gapText(reminder.afterMin!)} since ${reminder.triggerName} was logged.`;
}

export type RequestMaker = {
  regular: (trigger: Trigger) => NotificationRequest;
  snooze: (at: Instant) => NotificationRequest;
  /** Stands in for the first time that found no slot. */
  notice: (request: NotificationRequest) => NotificationRequest;
};

export function requestMaker(reminder: Tracked, clock: ClockStyle): RequestMaker {
  const { id: reminderId, dogId, categoryId } = reminder;
  const content = {
    subject: { reminderId, dogId, categoryId },
    title: `${reminder.dogName}: ${reminder.title}`,
    body: bodyOf(reminder, clock),
  };
  return {
    regular: (trigger) => ({ ...content, id: idOf(reminder, trigger), trigger }),
    snooze: (at) => ({ ...content, id: snoozeIdOf(reminder, at), trigger: { at } }),
    notice: (request) => ({
      ...request,
      title: RUN_OUT_NOTICE,
      body: `${content.title} is due. ${content.body}`,
    }),
  };
}

/**
 * The identifiers of unanswered notifications whose time has only just passed. One that is still
 * pending may be on its way, and cancelling or re-arming it would lose it.
 */
export function justDueIds(
  reminders: Tracked[],
  now: Instant,
  zone: Zone,
): { dated: Set<string>; repeating: Set<string> } {
  const ids = { dated: new Set<string>(), repeating: new Set<string>() };
  const isRecent = (at: Instant | null): at is Instant =>
    at !== null && at <= now && now - at < LATE_MS;
  for (const reminder of reminders) {
    const snooze = snoozeEnd(reminder);
    if (isRecent(snooze)) ids.dated.add(snoozeIdOf(reminder, snooze));
    const at = dueSince(reminder, now, zone);
    if (!isRecent(at)) continue;
    ids.dated.add(idOf(reminder, { at }));
    ids.repeating.add(idOf(reminder, { minute: minuteOf(momentAt(at, zone)) }));
  }
  return ids;
}
