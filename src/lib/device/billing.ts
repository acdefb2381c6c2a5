/** What the app needs from a store. An adapter for the App Store or Google Play goes behind this. */
import type { Entitlement } from '../rules/types';

/** Each call resolves only to a definite answer, and rejects when the store gave none. */
export type Billing = {
  getEntitlement: () => Promise<Entitlement>;
  purchase: (productId: string) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  /** Hears of changes made outside the app, such as a refund. Returns a way to stop. */
  onChange: (listener: (entitlement: Entitlement) => void) => () => void;
};
