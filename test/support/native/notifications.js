/**
 * The native side of expo-notifications, modelled on its Swift and Kotlin. The library's own
 * JavaScript runs on top of it. Like a phone's, its alarms outlive the app and follow the clock.
 */
const faults = require('./faults');

const IOS_LIMIT = 64;
const TAP = 'expo.modules.notifications.actions.DEFAULT';
const MUTED = 2;

const isIos = () => require('react-native').Platform.OS === 'ios';

let phone;
const listeners = new Map();
const emit = (name, event) => [...(listeners.get(name) ?? [])].forEach((each) => each(event));

function reset() {
  phone = {
    /** 'granted', 'unasked' or 'denied'. */
    permission: 'granted',
    /** What the owner answers to the system's prompt. */
    answer: 'granted',
    prompts: 0,
    alarms: new Map(),
    mostPending: 0,
    tray: new Map(),
    /** Everything that was ever shown: `{ id, at, title, body }`. */
    shown: [],
    channels: new Map(),
    categories: new Map(),
    lastResponse: null,
  };
}
reset();

function nextTime(trigger, after) {
  if (trigger.type === 'date') {
    return isIos() ? Math.floor(trigger.timestamp / 1000) * 1000 : trigger.timestamp;
  }
  const date = new Date(after);
  date.setHours(trigger.hour, trigger.minute, 0, 0);
  if (date.getTime() <= after) {
    date.setDate(date.getDate() + 1);
    date.setHours(trigger.hour, trigger.minute, 0, 0);
  }
  return date.getTime();
}

/** Android hands the data back as text, and iOS the date in seconds. */
function serialized({ identifier, content, trigger }, at) {
  const { data, ...rest } = content;
  const request = {
    identifier,
    trigger,
    content: isIos() ? content : { ...rest, dataString: JSON.stringify(data) },
  };
  return at === undefined ? request : { request, date: isIos() ? at / 1000 : at };
}

function present(alarm, at) {
  const { identifier: id, content, trigger } = alarm;
  const channel = phone.channels.get(trigger.channelId);
  if (phone.permission !== 'granted' || channel?.importance === MUTED) return;
  const notification = serialized(alarm, at);
  const show = () => {
    phone.tray.set(id, notification);
    phone.shown.push({ id, at, title: content.title, body: content.body });
  };
  const isOpen = listeners.get('onDidReceiveNotification')?.size > 0;
  if (!isOpen || require('react-native').AppState.currentState !== 'active') return show();
  // In the foreground nothing shows unless the app's handler asks for it.
  awaitingHandler.set(id, show);
  emit('onDidReceiveNotification', notification);
  emit('onHandleNotification', { id, notification });
}
const awaitingHandler = new Map();

/** Fires every alarm whose time has come, in order. */
function catchUp() {
  for (;;) {
    const [alarm] = [...phone.alarms.values()]
      .filter(({ at, dead, late = 0 }) => !dead && at + late <= Date.now())
      .sort((one, other) => one.at - other.at);
    if (!alarm) return;
    const at = alarm.at + (alarm.late ?? 0);
    if (alarm.trigger.type === 'date') phone.alarms.delete(alarm.identifier);
    else alarm.at = nextTime(alarm.trigger, at);
    present(alarm, at);
  }
}

/** A native call: the phone has fired what was due by now, and a planted fault rejects it. */
const call =
  (name, run) =>
  async (...values) => {
    catchUp();
    faults.step(`${name} ${typeof values[0] === 'string' ? values[0] : ''}`.trim());
    return run(...values);
  };

function schedule(identifier, content, trigger) {
  if (!['date', 'daily'].includes(trigger.type)) throw new Error('Not a trigger for both phones');
  if (isIos() && phone.permission === 'unasked') throw new Error('Source is not authorized');
  if (!isIos() && !phone.channels.has(trigger.channelId)) throw new Error('No such channel');
  const at = nextTime(trigger, Date.now());
  if (at <= Date.now()) {
    if (isIos()) throw new Error('Failed to schedule notification: time interval must be above 0');
    phone.alarms.delete(identifier);
    return identifier;
  }
  phone.alarms.set(identifier, { identifier, content, trigger, at });
  phone.mostPending = Math.max(phone.mostPending, phone.alarms.size);
  if (isIos() && phone.alarms.size > IOS_LIMIT) {
    const [furthest] = [...phone.alarms.values()].sort((one, other) => other.at - one.at);
    phone.alarms.delete(furthest.identifier);
  }
  return identifier;
}

/** Android 13 reports `denied` before it has ever asked. */
function permissions() {
  const unasked = phone.permission === 'unasked';
  const status = unasked ? (isIos() ? 'undetermined' : 'denied') : phone.permission;
  return { status, granted: status === 'granted', canAskAgain: phone.permission !== 'denied' };
}

function requestPermissions() {
  if (phone.permission === 'unasked' && (isIos() || phone.channels.size)) {
    phone.prompts++;
    phone.permission = phone.answer;
  }
  return permissions();
}

const nativeModule = (name, members) => ({
  __esModule: true,
  default: {
    __expo_module_name__: name,
    addListener(event, listener) {
      listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
      return { remove: () => listeners.get(event).delete(listener) };
    },
    ...members,
  },
});

/** By the library's file that loads each. */
const modules = {
  // The library loads these, and the app never calls them.
  BackgroundNotificationTasksModule: nativeModule('ExpoBackgroundNotificationTasksModule'),
  NotificationChannelGroupManager: nativeModule('ExpoNotificationChannelGroupManager'),
  BadgeModule: nativeModule('ExpoBadgeModule'),
  PushTokenManager: nativeModule('ExpoPushTokenManager'),
  ServerRegistrationModule: nativeModule('NotificationsServerRegistrationModule'),

  NotificationScheduler: nativeModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: call('schedule', schedule),
    getAllScheduledNotificationsAsync: call('list pending', () =>
      [...phone.alarms.values()].map((alarm) => serialized(alarm)),
    ),
    cancelScheduledNotificationAsync: call('cancel', (id) => void phone.alarms.delete(id)),
  }),
  NotificationPresenterModule: nativeModule('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: call('list delivered', () => [...phone.tray.values()]),
    dismissNotificationAsync: call('dismiss', (id) => void phone.tray.delete(id)),
  }),
  NotificationPermissionsModule: nativeModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: call('read permission', permissions),
    requestPermissionsAsync: call('ask permission', requestPermissions),
  }),
  NotificationChannelManager: nativeModule('ExpoNotificationChannelManager', {
    // Once a channel exists, its importance is the owner's to set.
    setNotificationChannelAsync: call('set channel', (id, channel) => {
      if (!phone.channels.has(id)) phone.channels.set(id, { id, ...channel });
      return phone.channels.get(id);
    }),
    getNotificationChannelAsync: call('read channel', (id) => phone.channels.get(id) ?? null),
  }),
  NotificationCategoriesModule: nativeModule('ExpoNotificationCategoriesModule', {
    setNotificationCategoryAsync: call('set category', (identifier, actions) => {
      phone.categories.set(identifier, actions);
      return { identifier, actions };
    }),
  }),
  NotificationsEmitterModule: nativeModule('ExpoNotificationsEmitter', {
    emit,
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
  }),
  NotificationsHandlerModule: nativeModule('ExpoNotificationsHandlerModule', {
    handleNotificationAsync: async (id, { shouldShowBanner }) => {
      if (shouldShowBanner) awaitingHandler.get(id)?.();
      awaitingHandler.delete(id);
    },
  }),
};

/** Hands a response to the app: at once if it runs, and to its next launch if not. */
function deliver(response) {
  phone.lastResponse = response;
  emit('onDidReceiveNotificationResponse', response);
  return response;
}

/** Taps a notification in the tray, or its button with this title. Gives the response, to deliver again. */
function press(id, buttonTitle) {
  const notification = phone.tray.get(id);
  const action = phone.categories
    .get(notification.request.content.categoryIdentifier)
    ?.find((each) => each.buttonTitle === buttonTitle);
  if (buttonTitle && !action?.options.opensAppToForeground) {
    throw new Error(`No button "${buttonTitle}" opens the app`);
  }
  if (isIos() || !action) phone.tray.delete(id);
  return deliver({ actionIdentifier: action?.identifier ?? TAP, notification });
}

module.exports = {
  modules,
  reset,
  catchUp,
  deliver,
  press,
  MUTED,
  /** The phone's state, to read and to set. */
  get phone() {
    return phone;
  },
};
