/** A reminder together with the facts that its times and its state are derived from. */
import type { Instant, Moment, Reminder } from '../types';

/** The part of a reminder that decides when it fires. */
export type Schedule = Omit<Reminder, 'id' | 'title' | 'enabled' | 'armedAt' | 'skippedAt'>;

/** The latest logs of a reminder's dog. */
export type Logs = {
  /** In the reminder's own category. */
  latest: (Moment & { createdAt: Instant }) | null;
  /** The latest that no notification made, looking back an hour from `latest`. */
  unpromptedAt: Instant | null;
  /** In the category that an After event reminder follows. */
  triggeredAt: Instant | null;
};

export type Tracked = Reminder &
  Logs & {
    dogName: string;
    /** The name of the category that an After event reminder follows. */
    triggerName: string;
    /** The archived dog or hidden category that holds the reminder back. */
    pausedBy: { name: string; state: 'archived' | 'hidden' } | null;
    snoozedUntil: Instant | null;
  };

export function isRunning({ enabled, pausedBy }: Tracked): boolean {
  return enabled && !pausedBy;
}

export function followsAnother({ triggerCategoryId, categoryId }: Schedule): boolean {
  return triggerCategoryId !== null && triggerCategoryId !== categoryId;
}
