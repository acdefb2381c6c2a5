/** Notifications kept in memory. Nothing fires by itself: a test, or the page's timer, calls `fire`. */
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { NotificationRequest } from '../../rules/reminders/requests';
import type { Action, Delivered, Listener, Notifier, Permission } from './notifier';

export type LocalNotifier = Notifier & {
  pending: Map<string, NotificationRequest>;
  /** The delivered notifications, oldest first. */
  tray: StoreApi<Delivered[]>;
  /** The latest calls that changed something, oldest first. */
  calls: [name: 'add' | 'remove' | 'dismiss', id: string][];
  setPermission: (permission: Permission) => void;
  fire: (id: string) => Delivered;
  respond: (notification: Delivered, action: Action) => void;
};

const CALLS_KEPT = 1000;

export function createLocalNotifier(): LocalNotifier {
  const pending = new Map<string, NotificationRequest>();
  const tray = createStore<Delivered[]>(() => []);
  const calls: LocalNotifier['calls'] = [];
  const listeners = new Set<Listener>();
  let permission: Permission = 'granted';

  const record = (...call: LocalNotifier['calls'][number]): void => {
    if (calls.push(call) > CALLS_KEPT) calls.shift();
  };
  const trayWithout = (id: string): Delivered[] => tray.getState().filter((each) => each.id !== id);

  return {
    needsOpenPage: false,
    pending,
    tray,
    calls,
    permission: async () => permission,
    askPermission: async () => (permission = permission === 'askable' ? 'granted' : permission),
    pendingIds: async () => [...pending.keys()],
    async add(request) {
      record('add', request.id);
      pending.set(request.id, request);
    },
    async remove(id) {
      record('remove', id);
      pending.delete(id);
    },
    delivered: async () => tray.getState(),
    async dismiss(id) {
      record('dismiss', id);
      tray.setState(trayWithout(id), true);
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPermission(next) {
      permission = next;
      listeners.forEach(({ onChange }) => onChange());
    },
    fire(id) {
      const request = pending.get(id);
      if (!request) throw new Error(`No notification is pending as ${id}.`);
      const { trigger, ...content } = request;
      if ('at' in trigger) pending.delete(id);
      const notification = { ...content, firedAt: Date.now() };
      tray.setState([...trayWithout(id), notification], true);
      listeners.forEach(({ onChange }) => onChange());
      return notification;
    },
    respond({ id, firedAt, subject }, action) {
      listeners.forEach(({ onResponse }) => onResponse({ action, id, firedAt, subject }));
    },
  };
}
