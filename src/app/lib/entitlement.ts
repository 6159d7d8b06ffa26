import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './domain';

const ENTITLEMENT_CACHE_LIFETIME_MS = 7 * millisecondsInDay;

/** `expiresAt` is ignored: a renewal may have happened while the server was unreachable. */
export function isPremium(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.premium) return false;
  return Math.abs(now - entitlement.checkedAt) <= ENTITLEMENT_CACHE_LIFETIME_MS;
}

export type BillingPeriod = 'month' | 'year';

const PERIOD_BY_PRODUCT_ID = new Map<string | null, BillingPeriod>([
  ['upfront.premium.yearly', 'year'],
  ['upfront.premium.monthly', 'month'],
]);

/** Names a subscriber's plan without the store, which may be unreachable. */
export function findBillingPeriod(productId: string | null): BillingPeriod | null {
  return PERIOD_BY_PRODUCT_ID.get(productId) ?? null;
}
