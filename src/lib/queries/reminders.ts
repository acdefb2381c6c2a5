/** Reads of reminders, and of how their notifications stand. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { notificationState } from '../actions/notifications';
import type { NotificationState } from '../actions/notifications';
import { useClock } from '../clock';
import { readLogs } from '../db/reminders';
import { canNotify } from '../device/notifications/reminder-scheduler';
import { systemNotifier } from '../device/notifications/system-notifier';
import { dueSince } from '../rules/reminders/timing';
import type { Logs, Schedule, Tracked } from '../rules/reminders/tracked';
import type { Instant } from '../rules/types';
import { dbQuery } from './cache';
import { trackedQuery } from './launch-reads';
import { useScreenQuery } from './screen-query';

export function useReminders(): UseQueryResult<Tracked[]> {
  return useQuery(trackedQuery);
}

export function useRemindersOnScreen(): UseQueryResult<Tracked[]> {
  return useScreenQuery(trackedQuery);
}

const NO_LOGS: Logs = { latest: null, unpromptedAt: null, triggeredAt: null };

/** The logs that a schedule in the form depends on. */
export function useLogs({ dogId, categoryId, triggerCategoryId }: Schedule): Logs {
  const ids = [dogId, categoryId, triggerCategoryId ?? categoryId] as const;
  const query = dbQuery(['events', 'logs', ...ids], (sql) => readLogs(sql, ...ids));
  return useScreenQuery(query).data ?? NO_LOGS;
}

/** By category id, since when the dog's longest-waiting reminder has been due. */
export function useDueCategories(dogId: string): Record<string, Instant> {
  const { data: reminders = [] } = useReminders();
  return useClock(
    useShallow(({ now, region }) => {
      const due: Record<string, Instant> = {};
      for (const reminder of reminders) {
        const since = reminder.dogId === dogId ? dueSince(reminder, now, region.zone) : null;
        if (since === null) continue;
        due[reminder.categoryId] = Math.min(since, due[reminder.categoryId] ?? since);
      }
      return due;
    }),
  );
}

export function useNotificationState<T>(select: (state: NotificationState) => T): T {
  return useStore(notificationState, select);
}

/** Whether no notification can show. False until the system has answered. */
export function useNotificationsBlocked(): boolean {
  return useNotificationState(
    ({ permission }) => permission !== null && !canNotify(permission, systemNotifier),
  );
}
