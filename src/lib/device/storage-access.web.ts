/** Getting at the database in a browser, where only one page at a time can have it open. */
import { Refusal } from '../rules/refusal';
import type { StorageAccess } from './storage-access';

const LOCK = 'puppy-schedule-tracker';
const RELOADS_KEY = 'open-reloads';
const MAX_RELOADS = 4;
const RELOAD_PAUSE_MS = 750;

let ours = false;

const forever = (): Promise<never> => new Promise(() => {});

export const storageAccess: StorageAccess = {
  claim: (onBusy) =>
    new Promise((resolve, reject) => {
      if (ours) return resolve();
      const hold = (): Promise<never> => {
        ours = true;
        resolve();
        return forever();
      };
      navigator.locks
        .request(LOCK, { ifAvailable: true }, (lock) => {
          if (lock) return hold();
          onBusy();
          return navigator.locks.request(LOCK, hold);
        })
        .catch(reject);
    }),

  // After a reload in mid-query the old page's worker keeps the files for a moment, and
  // expo-sqlite's worker can't try twice. Only a new page gets a new worker.
  async open(open) {
    const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
    sessionStorage.removeItem(RELOADS_KEY);
    try {
      await open();
    } catch (error) {
      const filesHeld = !(error instanceof Refusal) && /Access Handle/i.test(String(error));
      if (!filesHeld || reloads >= MAX_RELOADS) throw error;
      sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
      setTimeout(() => location.reload(), RELOAD_PAUSE_MS);
      await forever();
    }
    // Without this a browser that is short of space may evict the history.
    void navigator.storage.persist();
  },

  retry: () => location.reload(),
};
