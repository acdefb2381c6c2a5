/** The reconciler: it makes a notifier's pending requests match the plan, one run at a time. */
import { MAX_PENDING, planNotifications } from '../../rules/reminders/plan';
import { justDueIds } from '../../rules/reminders/requests';
import type { NotificationRequest } from '../../rules/reminders/requests';
import { nextFire } from '../../rules/reminders/timing';
import { isRunning } from '../../rules/reminders/tracked';
import type { Tracked } from '../../rules/reminders/tracked';
import type { ClockStyle } from '../../rules/time-text';
import type { Instant, Reminder } from '../../rules/types';
import type { Delivered, Notifier, Permission } from './notifier';

/** What a refill arranged for one reminder. */
export type Outcome = {
  id: string;
  nextFireAt: Instant | null;
  notificationIds: string[];
  /** The system refused one of its requests. The next refill tries again. */
  rejected: boolean;
  /** The last time before its slots run out, or null when it got none. Absent while they last. */
  through?: Instant | null;
};

export type Refill = { permission: Permission; outcomes: Outcome[] };

export type ReminderScheduler = {
  /** Arranges a stored reminder and gives its notifications' ids. Slots are shared, so others may move. */
  schedule: (reminder: Pick<Reminder, 'id'>) => Promise<string[]>;
  /** Removes these notifications, pending or delivered. Without ids it removes them all. */
  cancel: (ids?: string[]) => Promise<void>;
  /** `changedAt` is when the data changed, so that a refill which starts late loses no deadline. */
  refill: (changedAt?: Instant) => Promise<Refill>;
  permissionStatus: () => Promise<Permission>;
  /** Has the next refill set every alarm again, as after a change to how the system keeps them. */
  distrust: () => void;
};

type Surroundings = {
  readReminders: () => Promise<Tracked[]>;
  readClock: () => ClockStyle;
  onRefill: (refill: Refill) => void;
};

/** A system's timer may run this much ahead of the clock. */
const EARLY_MS = 5000;

export function canNotify(permission: Permission, { needsOpenPage }: Notifier): boolean {
  return permission === 'granted' || (permission === 'askable' && needsOpenPage);
}

/** Whether a delivered notification has nothing left to ask for. */
function isSettled({ subject, firedAt }: Delivered, reminders: Tracked[]): boolean {
  const reminder = reminders.find(({ id }) => id === subject.reminderId);
  if (!reminder || !isRunning(reminder)) return true;
  if (reminder.dogId !== subject.dogId || reminder.categoryId !== subject.categoryId) return true;
  return Math.max(reminder.latest?.createdAt ?? 0, reminder.skippedAt ?? 0) >= firedAt;
}

function coverage(own: NotificationRequest[], uncovered?: Instant): Pick<Outcome, 'through'> {
  if (uncovered === undefined) return {};
  const times = own.flatMap(({ trigger }) =>
    'at' in trigger && trigger.at <= uncovered ? trigger.at : [],
  );
  return { through: times.length ? Math.max(...times) : null };
}

export function createReminderScheduler(
  notifier: Notifier,
  { readReminders, readClock, onRefill }: Surroundings,
): ReminderScheduler {
  let queue: Promise<unknown> = Promise.resolve();
  let waiting: { run: Promise<Refill>; changedAt: Instant } | null = null;
  /**
   * The words of each request that this process has set, by id. Android lists alarms that died with
   * a force stop and keeps them in the zone that they were set in, so its own list proves nothing.
   */
  const armed = new Map<string, string>();
  let armedOffset: number | null = null;

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  /** Resolves to whether the system took it. */
  async function arm(request: NotificationRequest, words: string): Promise<boolean> {
    try {
      await notifier.add(request);
      armed.set(request.id, words);
      return true;
    } catch {
      armed.delete(request.id);
      return false;
    }
  }

  async function reconcile(changedAt: Instant): Promise<Refill> {
    const [permission, pendingIds, delivered] = await Promise.all([
      notifier.permission(),
      notifier.pendingIds(),
      notifier.delivered().catch(() => []),
    ]);
    const reminders = await readReminders();
    const [now, clock] = [Date.now(), readClock()];
    if (clock.zone(now) !== armedOffset) armed.clear();
    armedOffset = clock.zone(now);

    const wanted = canNotify(permission, notifier) ? reminders : [];
    const justDue = justDueIds(wanted, now, clock.zone);
    const onTheWay = pendingIds.filter((id) => justDue.dated.has(id));
    const slots = MAX_PENDING - onTheWay.length;
    const plan = planNotifications(wanted, now, clock, { slots, changedAt });

    // Cancel before adding, so that the count never passes the limit.
    const kept = new Set([...onTheWay, ...plan.requests.map(({ id }) => id)]);
    const removals = await Promise.allSettled(
      pendingIds.filter((id) => !kept.has(id)).map(notifier.remove),
    );
    for (const id of armed.keys()) if (!kept.has(id)) armed.delete(id);

    const rejected = new Set<string>();
    for (const request of plan.requests) {
      const { id, trigger } = request;
      const words = JSON.stringify([request.subject, request.title, request.body]);
      const isPending = pendingIds.includes(id);
      const wasSet = isPending || armed.has(id) || delivered.some((each) => each.id === id);
      // It has fired or is about to, and setting it again would fire it twice.
      if (wasSet && 'at' in trigger && trigger.at - now < EARLY_MS) continue;
      const isSound = armed.has(id) ? armed.get(id) === words : justDue.repeating.has(id);
      if (isPending && isSound) continue;
      if (!(await arm(request, words))) rejected.add(id);
    }

    const settled = delivered.filter((notification) => isSettled(notification, reminders));
    await Promise.allSettled(settled.map(({ id }) => notifier.dismiss(id)));

    const outcomes = reminders.map((reminder): Outcome => {
      const own = plan.requests.filter(({ subject }) => subject.reminderId === reminder.id);
      return {
        id: reminder.id,
        nextFireAt: nextFire(reminder, now, clock.zone),
        notificationIds: own.map(({ id }) => id).filter((id) => !rejected.has(id)),
        rejected: own.some(({ id }) => rejected.has(id)),
        ...coverage(own, plan.uncovered[reminder.id]),
      };
    });
    onRefill({ permission, outcomes });
    // A notification that couldn't be cancelled holds up no other, but it will still fire.
    for (const removal of removals) if (removal.status === 'rejected') throw removal.reason;
    return { permission, outcomes };
  }

  /** Calls that arrive while a run waits its turn share that run. */
  function refill(changedAt = Date.now()): Promise<Refill> {
    waiting ??= {
      changedAt,
      run: enqueue(() => {
        const earliest = waiting!.changedAt;
        waiting = null;
        return reconcile(earliest);
      }),
    };
    waiting.changedAt = Math.min(waiting.changedAt, changedAt);
    return waiting.run;
  }

  return {
    refill,
    async schedule(reminder) {
      const { outcomes } = await refill();
      return outcomes.find(({ id }) => id === reminder.id)?.notificationIds ?? [];
    },
    cancel: (ids) =>
      enqueue(async () => {
        const pendingIds = ids ?? (await notifier.pendingIds());
        const deliveredIds = ids ?? (await notifier.delivered()).map(({ id }) => id);
        pendingIds.forEach((id) => armed.delete(id));
        await Promise.all([
          ...pendingIds.map(notifier.remove),
          ...deliveredIds.map(notifier.dismiss),
        ]);
      }),
    permissionStatus: () => notifier.permission(),
    distrust: () => armed.clear(),
  };
}
