/** What the scheduler needs from whatever shows notifications: a phone, a page or a test. */
import type { NotificationRequest, Subject } from '../../rules/reminders/requests';
import { SNOOZE_MINUTES } from '../../rules/reminders/timing';
import type { Instant } from '../../rules/types';

/** `askable` means that the system will still show its prompt. */
export type Permission = 'granted' | 'askable' | 'blocked';

/** A notification that has fired. A repeating one keeps its id, so only with `firedAt` is it unique. */
export type Delivered = Omit<NotificationRequest, 'trigger'> & { firedAt: Instant };

export type Action = 'open' | 'log' | 'snooze';

export const ACTION_LABELS = { log: 'Log now', snooze: `Snooze ${SNOOZE_MINUTES} min` };

export type Response = { action: Action; id: string; firedAt: Instant; subject: Subject };

export type Listener = {
  /** Hears of the response that launched the app too, and may hear of one more than once. */
  onResponse: (response: Response) => void;
  /** A notification fired while the app was open, or the permission changed. */
  onChange: () => void;
};

export type Notifier = {
  /** True where reminders fire only in an open page, which can show them without permission. */
  needsOpenPage: boolean;
  permission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  pendingIds: () => Promise<string[]>;
  /** Replaces a pending request with the same id. */
  add: (request: NotificationRequest) => Promise<void>;
  remove: (id: string) => Promise<void>;
  delivered: () => Promise<Delivered[]>;
  dismiss: (id: string) => Promise<void>;
  /** Returns a way to stop. */
  listen: (listener: Listener) => () => void;
};
