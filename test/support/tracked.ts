/** Reminders as the planner takes them, and a simulation of the phone that keeps its requests. */
import { addDays, dayAt, instantAt, momentAt } from '../../src/lib/rules/days';
import type { Zone } from '../../src/lib/rules/days';
import type { Trigger } from '../../src/lib/rules/reminders/requests';
import type { Tracked } from '../../src/lib/rules/reminders/tracked';
import { BISCUIT, MEDICATION } from './records';
import { NEW_YORK } from './zones';

let count = 0;

export const tracked = (fields: Partial<Tracked> = {}): Tracked => ({
  id: `r${++count}`,
  dogId: BISCUIT,
  categoryId: MEDICATION,
  title: 'Pill',
  type: 'daily',
  enabled: true,
  intervalMin: null,
  activeFrom: null,
  activeTo: null,
  dailyTimes: ['08:00'],
  afterMin: null,
  triggerCategoryId: null,
  everyDays: null,
  startDate: null,
  endDate: null,
  skipIfLogged: false,
  armedAt: null,
  skippedAt: null,
  snoozedUntil: null,
  dogName: 'Biscuit',
  triggerName: 'Medication',
  pausedBy: null,
  latest: null,
  unpromptedAt: null,
  triggeredAt: null,
  ...fields,
});

/** The fields of a reminder whose own category was last logged at `at`, by hand. */
export const loggedAt = (at: number, zone = NEW_YORK) => ({
  latest: { ...momentAt(at, zone), createdAt: at },
  unpromptedAt: at,
  triggeredAt: at,
});

/** When a trigger fires on a phone that is left alone from `from` to `to`. */
export function firings(trigger: Trigger, from: number, to: number, zone: Zone): number[] {
  const times = [];
  if ('at' in trigger) times.push(trigger.at);
  else {
    for (let day = addDays(dayAt(from, zone), -1); day <= dayAt(to, zone); day = addDays(day, 1)) {
      times.push(instantAt(day, trigger.minute, zone));
    }
  }
  return times.filter((at) => at > from && at <= to);
}
