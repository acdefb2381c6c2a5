/** Buying or restoring Premium from a screen: one request at a time, and the reason if it fails. */
import { useState } from 'react';

import { buyPremium, restorePremium } from '@/lib/actions/premium';
import { explain } from '@/lib/rules/refusal';
import { say } from '@/lib/store';

type StoreRequest = { buy: () => void; restore: () => void; busy: boolean; failure: string | null };

export function useStoreRequest(onPremium?: () => void): StoreRequest {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const starting = (request: () => Promise<boolean>) => (): void => {
    setBusy(true);
    setFailure(null);
    request()
      .then((premium) => {
        if (!premium) return setFailure('There is no purchase to restore.');
        say('Premium is on.');
        onPremium?.();
      })
      .catch((error: unknown) => setFailure(explain(error)))
      .finally(() => setBusy(false));
  };

  return { buy: starting(buyPremium), restore: starting(restorePremium), busy, failure };
}
