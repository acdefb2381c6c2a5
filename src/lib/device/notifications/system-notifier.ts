/** The phone's own notifications, through expo-notifications. All are local: nothing is pushed. */
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Subject, Trigger } from '../../rules/reminders/requests';
import { ACTION_LABELS } from './notifier';
import type { Action, Delivered, Notifier, Permission } from './notifier';
import type { PageNotifier } from './page-notifier';

const CHANNEL = 'reminders';
/** A category's id can't hold `:` or `-`. */
const CATEGORY = 'reminder';
const ACTIONS = ['log', 'snooze'] as const satisfies Action[];

/** iOS rejects a date that has passed by the time that it gets there, and Android drops it. */
const LEAD_MS = 5000;
const SECOND = 1000;
/** As milliseconds this is in 1973, and as seconds three thousand years away. */
const SECONDS_BELOW = 1e11;

/** Up to Android 11 every alarm is exact, and there is no setting. */
const HAS_ALARM_SETTING = Platform.OS === 'android' && Platform.Version >= 31;

let prepared: Promise<unknown> | null = null;

/** Android 13 shows no prompt until a channel exists. A failure is tried again at the next call. */
function prepare(): Promise<unknown> {
  prepared ??= Promise.all([
    Platform.OS === 'android' &&
      Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      }),
    Notifications.setNotificationCategoryAsync(
      CATEGORY,
      ACTIONS.map((action) => ({
        identifier: action,
        buttonTitle: ACTION_LABELS[action],
        // An action that leaves a killed app closed never reaches this code.
        options: { opensAppToForeground: true },
      })),
    ),
  ]).catch((error: unknown) => {
    prepared = null;
    throw error;
  });
  return prepared;
}

async function permission(): Promise<Permission> {
  await prepare();
  // Android's `granted` stays true when notifications are switched off as a whole; `status` doesn't.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'blocked';
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

function nativeTrigger(trigger: Trigger): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if ('minute' in trigger) {
    const [hour, minute] = [Math.floor(trigger.minute / 60), trigger.minute % 60];
    return { type: DAILY, channelId: CHANNEL, hour, minute };
  }
  // iOS cuts off the milliseconds, which would fire before the reminder is due.
  const date = Math.ceil(Math.max(trigger.at, Date.now() + LEAD_MS) / SECOND) * SECOND;
  return { type: DATE, channelId: CHANNEL, date };
}

/** Null for a notification that is not a reminder. */
function deliveredFrom({ date, request }: Notifications.Notification): Delivered | null {
  const { title, body, data } = request.content;
  const { reminderId, dogId, categoryId } = (data ?? {}) as Partial<Subject>;
  if (!reminderId || !dogId || !categoryId) return null;
  return {
    id: request.identifier,
    // iOS gives seconds, and Android milliseconds.
    firedAt: Math.round(date < SECONDS_BELOW ? date * SECOND : date),
    subject: { reminderId, dogId, categoryId },
    title: title ?? '',
    body: body ?? '',
  };
}

export const systemNotifier: Notifier = {
  needsOpenPage: false,
  permission,
  async askPermission() {
    await prepare();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permission();
  },
  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(({ identifier }) => identifier);
  },
  async add({ id, trigger, subject, title, body }) {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: subject, sound: true, categoryIdentifier: CATEGORY },
      trigger: nativeTrigger(trigger),
    });
  },
  remove: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async delivered() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.flatMap((notification) => deliveredFrom(notification) ?? []);
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  listen({ onResponse, onChange }) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const notification = deliveredFrom(response.notification);
      const action = ACTIONS.find((each) => each === response.actionIdentifier) ?? 'open';
      if (!notification) return;
      const { id, firedAt, subject } = notification;
      onResponse({ action, id, firedAt, subject });
    }
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(take),
      Notifications.addNotificationReceivedListener(onChange),
    ];
    take(Notifications.getLastNotificationResponse());
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      Notifications.setNotificationHandler(null);
      prepared = null;
    };
  },
};

/** A browser's version of this module has one, for the in-app banner. */
export const pageNotifier: PageNotifier | null = null;

/** Opens Android's "Alarms & reminders" page and resolves on return. Null where there is none. */
export const openAlarmSettings: (() => Promise<void>) | null = HAS_ALARM_SETTING
  ? async () => {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    }
  : null;
