/** Keeps notifications in step with the data for as long as the app runs, and acts on responses. */
import { AppState } from 'react-native';

import { selectDog } from '../actions/dogs';
import { notificationState, refillNotifications, scheduler } from '../actions/notifications';
import { snoozeReminder } from '../actions/reminders';
import { tickClock, useClock } from '../clock';
import { onCommit } from '../db/connection';
import type { Response } from '../device/notifications/notifier';
import { systemNotifier } from '../device/notifications/system-notifier';
import { whenText } from '../rules/reminders/words';
import type { Instant } from '../rules/types';
import { attempt, say } from '../store';
import { cache } from './cache';
import { trackedQuery } from './launch-reads';
import { quickLog } from './logging';
import { rosterQuery } from './roster';

/** Long enough for a log to be painted first. */
export const REFILL_DELAY_MS = 200;

async function snooze(reminderId: string, key: string): Promise<void> {
  const until = await snoozeReminder(reminderId, key);
  const { today, region } = useClock.getState();
  if (until !== null) say(`Snoozed until ${whenText(until, today, region)}.`);
}

/** Today shows one dog, and it should be the one that the notification names. */
async function showDog(dogId: string): Promise<void> {
  const { dogs, activeDogId } = await cache.fetchQuery(rosterQuery);
  const isOther = dogs.some(({ id, archived }) => id === dogId && !archived && id !== activeDogId);
  if (isOther) await selectDog(dogId);
}

/** Resolves to whether it worked. */
function actOn({ action, id, firedAt, subject }: Response): Promise<boolean> {
  const key = `${id} ${firedAt} ${action}`;
  if (action === 'log') return quickLog(subject, { key, firedAt });
  return attempt(action === 'snooze' ? snooze(subject.reminderId, key) : showDog(subject.dogId));
}

/** Call once the database is open. Returns a way to stop. */
export function startReminderService(showToday: () => void): () => void {
  let delayed: { timer: ReturnType<typeof setTimeout>; since: Instant } | null = null;
  let stopped = false;

  function refillNow(): void {
    clearTimeout(delayed?.timer);
    void refillNotifications(delayed?.since);
    delayed = null;
  }
  function refillSoon(): void {
    delayed ??= { timer: setTimeout(refillNow, REFILL_DELAY_MS), since: Date.now() };
  }

  async function respond(response: Response): Promise<void> {
    const worked = await actOn(response);
    if (stopped) return;
    if (response.action !== 'snooze') showToday();
    // Android leaves a notification up after its action. After a failure that is a way to retry.
    if (worked) await systemNotifier.dismiss(response.id).catch(() => {});
  }

  const stopCommits = onCommit((topics) => {
    const indirect = topics.includes('events') || topics.includes('roster');
    if (indirect && !topics.includes('reminders')) void cache.invalidateQueries(trackedQuery);
    if (indirect || topics.includes('reminders')) refillSoon();
  });
  const appState = AppState.addEventListener('change', (state) => {
    // Timers stop in the background, and a phone is often pocketed straight after a log.
    if (state === 'active' || delayed) refillNow();
  });
  const stopListening = systemNotifier.listen({
    onResponse: (response) => void respond(response),
    onChange() {
      tickClock();
      refillSoon();
    },
  });
  // The Reminders tab waits for this answer, and need not wait for the whole refill.
  scheduler.permissionStatus().then(
    (permission) => stopped || notificationState.setState({ permission }),
    () => {},
  );
  refillSoon();

  return () => {
    stopped = true;
    clearTimeout(delayed?.timer);
    stopCommits();
    appState.remove();
    stopListening();
    scheduler.distrust();
    notificationState.setState(notificationState.getInitialState(), true);
  };
}
