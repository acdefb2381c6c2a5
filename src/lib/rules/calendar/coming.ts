/** The reminder times that are left of today, as the reminder rules give them. */
import { addDays, instantAt, momentAt } from '../days';
import type { Zone } from '../days';
import { snoozeEnd, timesAfter } from '../reminders/timing';
import { isRunning } from '../reminders/tracked';
import type { Tracked } from '../reminders/tracked';
import type { Day, Instant } from '../types';
import type { Coming } from './marks';

export function comingToday(reminders: Tracked[], now: Instant, today: Day, zone: Zone): Coming[] {
  const midnight = instantAt(addDays(today, 1), 0, zone);
  return reminders.filter(isRunning).flatMap((reminder) => {
    const times = new Set<Instant>();
    for (const at of timesAfter(reminder, now, zone)) {
      if (at >= midnight) break;
      times.add(at);
    }
    const snooze = snoozeEnd(reminder);
    if (snooze !== null && snooze > now && snooze < midnight) times.add(snooze);
    const { id: reminderId, categoryId, title } = reminder;
    return [...times].map((at) => ({ ...momentAt(at, zone), reminderId, categoryId, title }));
  });
}
