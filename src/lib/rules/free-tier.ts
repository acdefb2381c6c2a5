/** What the free tier allows. Every gate in the app asks here. */

export const PREMIUM_PRODUCT = 'premium';

/** The most that is free: active dogs, saved reminders, days on a chart, shared year images. */
export const FREE_LIMITS = { dogs: 2, reminders: 3, chartDays: 7, yearShares: 0 } as const;

export type Gate = keyof typeof FREE_LIMITS;

/** Whether the owner may have `wanted` of something. */
export function isAllowed(gate: Gate, wanted: number, premium: boolean): boolean {
  return premium || wanted <= FREE_LIMITS[gate];
}
