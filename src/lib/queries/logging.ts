/** Logging as the owner meets it: the write, then the haptic and the toast. */
import { deleteEvent, logNow, rateEvent } from '../actions/log-event';
import type { Logged, Prompt } from '../actions/log-event';
import { feel } from '../device/feel';
import { adviceFor, OUTCOME_NAMES } from '../rules/logging';
import type { LogTarget } from '../rules/logging';
import type { CareEvent, Outcome } from '../rules/types';
import { attempt, say, showToast, useAppStore } from '../store';
import { showOnToday } from './events';

export function announceLogged(logged: Logged | null): void {
  if (!logged) return;
  feel.logged();
  showToast({ kind: 'logged', ...logged });
}

/** Nothing shows as logged until it is committed. Resolves to whether the write went through. */
export function quickLog(target: LogTarget, prompt?: Prompt): Promise<boolean> {
  return attempt(
    logNow(target, prompt).then((logged) => {
      if (logged) showOnToday(logged.event);
      announceLogged(logged);
    }),
  );
}

export async function undoLog(id: string): Promise<void> {
  const { toast } = useAppStore.getState();
  const undone = await attempt(deleteEvent(id));
  if (undone && useAppStore.getState().toast === toast) showToast(null);
}

export async function ratePotty({ id, occurredAt }: CareEvent, outcome: Outcome): Promise<void> {
  if (!(await attempt(rateEvent(id, outcome)))) return;
  feel.chose();
  say(adviceFor(outcome, occurredAt), `${OUTCOME_NAMES[outcome]} noted`);
}
