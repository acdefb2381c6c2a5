/** Buying, restoring and checking Premium. Only a definite answer from the store changes anything. */
import NetInfo from '@react-native-community/netinfo';

import { write } from '../db/connection';
import { entitlements } from '../db/entitlements';
import { billing } from '../device/local-billing';
import { PREMIUM_PRODUCT } from '../rules/free-tier';
import { Refusal } from '../rules/refusal';
import type { Entitlement } from '../rules/types';

export const STORE_PATIENCE_MS = 15_000;

// By default NetInfo pings a server to test the connection, and this app talks to nobody.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function remember(entitlement: Entitlement): Promise<boolean> {
  await write(['entitlement'], (sql) => entitlements.put(sql, [entitlement]));
  return entitlement.active;
}

/** Resolves to whether Premium is on. */
async function askStore(request: () => Promise<Entitlement>): Promise<boolean> {
  if ((await NetInfo.fetch()).isConnected === false) {
    throw new Refusal('You’re offline. Connect to the internet and try again.');
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    const refusal = new Refusal('The store took too long to answer. Nothing has changed.');
    timer = setTimeout(() => reject(refusal), STORE_PATIENCE_MS);
  });
  return remember(await Promise.race([request(), tooSlow]).finally(() => clearTimeout(timer)));
}

export const buyPremium = (): Promise<boolean> => askStore(() => billing.purchase(PREMIUM_PRODUCT));

export const restorePremium = (): Promise<boolean> => askStore(billing.restore);

/** Checks a purchase that the app knows of, and follows later changes. Returns a way to stop. */
export function watchPremium(known: boolean): () => void {
  const keepLastKnown = (): void => {};
  if (known) askStore(billing.getEntitlement).catch(keepLastKnown);
  return billing.onChange((entitlement) => void remember(entitlement).catch(keepLastKnown));
}
