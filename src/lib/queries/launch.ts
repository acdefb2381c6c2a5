/** From a cold start to the point where Today can be drawn with its data. */
import { create } from 'zustand';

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
  // The flags are only preferences: losing them must not keep the owner from their data.
  const flagsRead = readFlags()
    .catch(() => DEFAULT_FLAGS)
    .then((flags) => useAppStore.setState({ flags }));
  await storageAccess.claim(() => {
    useLaunch.setState({ phase: 'inAnotherTab' });
    onUnderWay();
  });
  const opened = storageAccess.open(openDatabase);
  onUnderWay();
  await opened;
  const { activeDogId } = await cache.fetchQuery(rosterQuery);
  await Promise.all([
    activeDogId && cache.prefetchQuery(dayViewQuery(activeDogId, useClock.getState().today)),
    cache.fetchQuery(premiumQuery),
    flagsRead,
  ]);
}

function run(onUnderWay = (): void => {}): void {
  useLaunch.setState({ phase: 'opening' }, true);
  openEverything(onUnderWay).then(
    () => useLaunch.setState({ phase: 'ready' }),
    (error: unknown) => {
      const reason = explain(error, `The database reported: ${String(error)}`);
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
