/** From a cold start to the point where Today can be drawn with its data. */
import { create } from 'zustand';

import { finishPendingWipe, requestWipe } from '../actions/wipe';
import { useClock } from '../clock';
import { openDatabase } from '../db/connection';
import { DEFAULT_FLAGS, readFlags } from '../device/flags';
import { storageAccess } from '../device/storage-access';
import { explain } from '../rules/refusal';
import { useAppStore } from '../store';
import { cache } from './cache';
import { dayViewQuery } from './events';
import { premiumQuery } from './premium';
import { rosterQuery } from './roster';

export type LaunchState =
  { phase: 'idle' | 'opening' | 'inAnotherTab' | 'ready' } | { phase: 'failed'; reason: string };

export const useLaunch = create<LaunchState>(() => ({ phase: 'idle' }));

async function openEverything(onUnderWay: () => void): Promise<void> {
  await storageAccess.claim(() => {
    useLaunch.setState({ phase: 'inAnotherTab' });
    onUnderWay();
  });
  const opened = storageAccess.open(openDatabase);
  onUnderWay();
  await opened;
  if (await finishPendingWipe()) cache.clear();
  // The flags are only preferences: losing them must not keep the owner from their data.
  useAppStore.setState({ flags: await readFlags().catch(() => DEFAULT_FLAGS) });
  const { activeDogId } = await cache.fetchQuery(rosterQuery);
  await Promise.all([
    activeDogId && cache.prefetchQuery(dayViewQuery(activeDogId, useClock.getState().today)),
    cache.fetchQuery(premiumQuery),
  ]);
}

function run(onUnderWay = (): void => {}): void {
  useLaunch.setState({ phase: 'opening' }, true);
  openEverything(onUnderWay).then(
    () => useLaunch.setState({ phase: 'ready' }),
    (error: unknown) => {
      const reason = explain(error, `Nothing has been deleted. ${String(error)}`);
      useLaunch.setState({ phase: 'failed', reason });
      onUnderWay();
    },
  );
}

/** Starts opening the data, once. Resolves as soon as there is nothing to do but wait. */
export function launch(): Promise<void> {
  return new Promise((resolve) =>
    useLaunch.getState().phase === 'idle' ? run(resolve) : resolve(),
  );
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
