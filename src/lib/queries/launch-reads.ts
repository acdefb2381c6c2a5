/** What Today needs before it is drawn. Nothing here may import the router: see `head-start.ts`. */
import { useClock } from '../clock';
import { readPremium } from '../db/entitlements';
import { readTracked } from '../db/reminders';
import { cache, dbQuery } from './cache';
import { dayViewQuery } from './events';
import { rosterQuery } from './roster';

export const premiumQuery = dbQuery(['entitlement'], readPremium);

/** It depends on events and the roster too: the reminder service reads it again after those change. */
export const trackedQuery = dbQuery(['reminders', 'tracked'], readTracked);

export async function readForToday(): Promise<void> {
  const { activeDogId } = await cache.fetchQuery(rosterQuery);
  await Promise.all([
    activeDogId && cache.prefetchQuery(dayViewQuery(activeDogId, useClock.getState().today)),
    cache.prefetchQuery(trackedQuery),
    cache.fetchQuery(premiumQuery),
  ]);
}
