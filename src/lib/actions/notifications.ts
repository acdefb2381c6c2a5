/** The app's one scheduler, and what its last run found. */
import { createStore } from 'zustand';

import { read } from '../db/connection';
import { readTracked, storeArranged } from '../db/reminders';
import type { Permission } from '../device/notifications/notifier';
import { createReminderScheduler } from '../device/notifications/reminder-scheduler';
import type { Outcome } from '../device/notifications/reminder-scheduler';
import { openAlarmSettings, systemNotifier } from '../device/notifications/system-notifier';
import { readRegion } from '../device/region';
import type { Instant } from '../rules/types';

export type NotificationState = {
  /** Null until the system has answered. */
  permission: Permission | null;
  outcomes: Outcome[];
  /** The last refill broke off, so the pending notifications may be out of date. */
  failed: boolean;
};

export const notificationState = createStore<NotificationState>(() => ({
  permission: null,
  outcomes: [],
  failed: false,
}));

export const scheduler = createReminderScheduler(systemNotifier, {
  readReminders: () => read(readTracked),
  readClock: readRegion,
  onRefill(refill) {
    notificationState.setState({ ...refill, failed: false });
    // One statement that no screen reads, so it needs neither a transaction nor a topic.
    if (refill.outcomes.length) read((sql) => storeArranged(sql, refill.outcomes)).catch(() => {});
  },
});

/** Never rejects: a failure shows on the Reminders tab, and the next refill tries again. */
export async function refillNotifications(changedAt?: Instant): Promise<void> {
  await scheduler.refill(changedAt).catch(() => notificationState.setState({ failed: true }));
}

/** Removes every notification, pending and delivered. */
export function cancelAllNotifications(): Promise<void> {
  return scheduler.cancel();
}

/** Opens Android's on-time alarms setting. An alarm keeps the exactness it was set with, so all are set again. */
export async function reviewAlarmSetting(): Promise<void> {
  await openAlarmSettings?.();
  scheduler.distrust();
  await refillNotifications();
}

/** Shows the system's prompt if it has one left to show. */
export async function askToNotify(): Promise<void> {
  if ((await scheduler.permissionStatus()) !== 'askable') return;
  await systemNotifier.askPermission();
  await refillNotifications();
}
