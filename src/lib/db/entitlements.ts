/** SQL for the last known state of a purchase. */
import type { Entitlement } from '../rules/types';
import type { Sql } from './sql';
import { defineTable } from './table';

export const entitlements = defineTable<Entitlement>('entitlements', {
  productId: 'plain',
  active: 'flag',
  purchasedAt: 'plain',
  lastCheckedAt: 'plain',
});

export async function readPremium(sql: Sql): Promise<boolean> {
  return (await entitlements.select(sql, 'WHERE active')).length > 0;
}
