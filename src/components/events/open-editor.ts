/** The ways into the Event Editor. */
import { router } from 'expo-router';

import type { Instant } from '@/lib/rules/types';

export function editEvent(id: string): void {
  router.navigate({ pathname: '/event', params: { id } });
}

/** A new event for the active dog, by default in the first category and at the current time. */
export function startEvent(params: { category?: string; at?: Instant } = {}): void {
  router.navigate({ pathname: '/event', params });
}
