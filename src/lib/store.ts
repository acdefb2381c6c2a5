/** What the app holds in memory only: the toast, the open dialog, the flags. Never rows. */
import { create } from 'zustand';

import type { Logged } from './actions/log-event';
import { feel } from './device/feel';
import { DEFAULT_FLAGS, storeFlags } from './device/flags';
import type { Flags } from './device/flags';
import { explain } from './rules/refusal';

export type Notice =
  ({ kind: 'logged' } & Logged) | { kind: 'message' | 'error'; text: string; title?: string };

export type Question = {
  title: string;
  message: string;
  /** The label of the button that says yes. Without it the dialog only informs. */
  confirm?: string;
  cancel?: string;
  danger?: boolean;
};

type AppState = {
  flags: Flags;
  toast: Notice | null;
  dialog: (Question & { answer: (confirmed: boolean) => void }) | null;
};

export const useAppStore = create<AppState>(() => ({
  flags: DEFAULT_FLAGS,
  toast: null,
  dialog: null,
}));

export function showToast(toast: Notice | null): void {
  useAppStore.setState({ toast });
}

export function say(text: string, title?: string): void {
  showToast({ kind: 'message', text, title });
}

/** `otherwise` stands in for an error that has no words for the owner. The default is a failed write's. */
export function sayFailed(error: unknown, otherwise?: string): void {
  feel.failed();
  showToast({ kind: 'error', text: explain(error, otherwise) });
}

/** Waits for an action, and tells the owner if it failed. Resolves to whether it worked. */
export function attempt(action: Promise<unknown>, otherwise?: string): Promise<boolean> {
  return action.then(
    () => true,
    (error: unknown) => {
      sayFailed(error, otherwise);
      return false;
    },
  );
}

/** Opens the dialog. Resolves to whether the owner confirmed. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useAppStore.setState({ dialog: null });
      resolve(confirmed);
    };
    useAppStore.getState().dialog?.answer(false);
    useAppStore.setState({ dialog: { ...question, answer } });
  });
}

export function useFlag<Name extends keyof Flags>(name: Name): Flags[Name] {
  return useAppStore(({ flags }) => flags[name]);
}

export function setFlags(changes: Partial<Flags>): void {
  useAppStore.setState(({ flags }) => ({ flags: { ...flags, ...changes } }));
  void attempt(
    storeFlags(changes),
    'Couldn’t save that setting. It holds until you close the app.',
  );
}
