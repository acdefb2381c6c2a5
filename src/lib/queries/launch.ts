/** From a cold start to the point where Today can be drawn with its data. */
import { create } from 'zustand';

import { finishPendingWipe, requestWipe } from '../actions/wipe';
import { openDatabase } from '../db/connection';
import { DEFAULT_FLAGS, readFlags } from '../device/flags';
import { storageAccess } from '../device/storage-access';
import { explain } from '../rules/refusal';
import { useAppStore } from '../store';
import { cache } from './cache';
import { readForToday } from './launch-reads';

export type LaunchState =
  { phase: 'idle' | 'opening' | 'inAnotherTab' | 'ready' } | { phase: 'failed'; reason: string };

export const useLaunch = create<LaunchState>(() => ({ phase: 'idle' }));

async function openEverything(): Promise<void> {
  await storageAccess.claim(() => useLaunch.setState({ phase: 'inAnotherTab' }));
  await storageAccess.open(openDatabase);
  if (await finishPendingWipe()) cache.clear();
  // The flags are only preferences: losing them must not keep the owner from their data.
  const [flags] = await Promise.all([readFlags().catch(() => DEFAULT_FLAGS), readForToday()]);
  useAppStore.setState({ flags });
}

function run(): void {
  useLaunch.setState({ phase: 'opening' }, true);
  openEverything().then(
    () => useLaunch.setState({ phase: 'ready' }),
    (error: unknown) => {
      const reason = explain(error, `Nothing has been deleted. ${String(error)}`);
      useLaunch.setState({ phase: 'failed', reason });
    },
  );
}

/** Starts opening the data, once. */
export function launch(): void {
  if (useLaunch.getState().phase === 'idle') run();
}

export function retryLaunch(): void {
  storageAccess.retry(run);
}

/**
 * Deletes everything by launching again. No screen is open meanwhile, so nothing new can be stored
 * between a wipe that was cut short and the launch that finishes it.
 */
export async function deleteAllData(): Promise<void> {
  await requestWipe();
  useAppStore.setState({ toast: null });
  run();
}
