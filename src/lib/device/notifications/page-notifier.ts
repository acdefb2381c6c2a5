/** Reminders in a browser: a timer fires them while the page is open, into its tray and the system's. */
import { addDays, dayAt, deviceZone, instantAt, MINUTE } from '../../rules/days';
import type { Trigger } from '../../rules/reminders/requests';
import type { Instant } from '../../rules/types';
import { createLocalNotifier } from './local-notifier';
import type { LocalNotifier } from './local-notifier';
import type { Delivered, Permission } from './notifier';

export type PageNotifier = Omit<LocalNotifier, 'setPermission'>;

/** A timer stands still while the computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = MINUTE;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

/** A browser without notifications still has the page's own banner. */
function browserPermission(): Permission {
  return typeof Notification === 'undefined' ? 'granted' : PERMISSIONS[Notification.permission];
}

function firstTime(trigger: Trigger, now: Instant): Instant {
  if ('at' in trigger) return trigger.at;
  const today = dayAt(now, deviceZone);
  const at = instantAt(today, trigger.minute, deviceZone);
  return at > now ? at : instantAt(addDays(today, 1), trigger.minute, deviceZone);
}

export function createPageNotifier(): PageNotifier {
  const local = createLocalNotifier();
  const alarms = new Map<string, Instant>();
  const shown = new Map<string, Notification>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(notification: Delivered): void {
    const { id, title, body } = notification;
    try {
      if (Notification.permission !== 'granted') return;
      const popup = new Notification(title, { body, tag: id });
      popup.onclick = () => {
        window.focus();
        local.respond(notification, 'open');
      };
      shown.set(id, popup);
    } catch {
      // Browsers on phones allow none without a service worker, which leaves the banner.
    }
  }

  async function dismiss(id: string): Promise<void> {
    shown.get(id)?.close();
    shown.delete(id);
    await local.dismiss(id);
  }

  function ring(): void {
    const now = Date.now();
    const due = [...alarms].filter(([, at]) => at <= now).sort(([, one], [, other]) => one - other);
    // After a sleep many times have passed at once. Each reminder shows only its latest.
    const latest = new Map<string, Delivered>();
    for (const [id] of due) {
      const { trigger, subject } = local.pending.get(id)!;
      for (const old of local.tray.getState()) {
        if (old.subject.reminderId === subject.reminderId) void dismiss(old.id);
      }
      if ('at' in trigger) alarms.delete(id);
      else alarms.set(id, firstTime(trigger, now));
      latest.set(subject.reminderId, local.fire(id));
    }
    latest.forEach(show);
    wind();
  }

  function wind(): void {
    clearTimeout(timer);
    if (!alarms.size) return;
    timer = setTimeout(ring, Math.min(LONGEST_WAIT_MS, Math.min(...alarms.values()) - Date.now()));
  }

  return {
    ...local,
    needsOpenPage: true,
    permission: async () => browserPermission(),
    async askPermission() {
      if (browserPermission() === 'askable') await Notification.requestPermission();
      return browserPermission();
    },
    add(request) {
      alarms.set(request.id, firstTime(request.trigger, Date.now()));
      wind();
      return local.add(request);
    },
    remove(id) {
      alarms.delete(id);
      wind();
      return local.remove(id);
    },
    dismiss,
    listen(listener) {
      // Site settings change without the page ever being left.
      const status = navigator.permissions?.query({ name: 'notifications' }).catch(() => null);
      void status?.then((it) => it?.addEventListener('change', listener.onChange));
      const stop = local.listen(listener);
      return () => {
        stop();
        void status?.then((it) => it?.removeEventListener('change', listener.onChange));
      };
    },
  };
}
