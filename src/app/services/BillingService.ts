import type { Receipt } from '../lib/domain';
import type { BillingPeriod } from '../lib/entitlement';

export interface Plan {
  id: string;
  title: string;
  /** The store's localized price, including its currency. */
  price: string;
  billingPeriod: BillingPeriod;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'unavailable';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

/** Each method rejects with a BillingError. */
export interface BillingService {
  /** The store page on which a subscriber changes or cancels the plan. */
  readonly managementUrl: string;
  getPlans(): Promise<Plan[]>;
  buy(planId: string): Promise<Receipt>;
  restore(): Promise<Receipt[]>;
}
