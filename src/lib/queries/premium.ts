/** Premium's last known state, and the gate that every limit goes through. */
import { useSuspenseQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { isAllowed } from '../rules/free-tier';
import type { Gate } from '../rules/free-tier';
import { premiumQuery } from './launch-reads';

export function usePremium(): boolean {
  return useSuspenseQuery(premiumQuery).data;
}

/** Gives a check of whether the owner may have `wanted` of something. A no opens the Paywall. */
export function useGate(gate: Gate): (wanted: number) => boolean {
  const premium = usePremium();
  return (wanted) => {
    const allowed = isAllowed(gate, wanted, premium);
    if (!allowed) router.push({ pathname: '/paywall', params: { gate } });
    return allowed;
  };
}
