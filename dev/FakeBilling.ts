import { createStore } from 'zustand/vanilla';

import type { Receipt } from '../src/app/lib/domain';
import { BillingError, type BillingService, type Plan } from '../src/app/services/BillingService';

export const PURCHASE_RESULTS = ['success', 'cancelled', 'failed', 'unavailable'] as const;

// A store localizes its titles.
const isSpanish = Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es');

const PLANS: Plan[] = [
  {
    id: 'upfront.premium.yearly',
    title: isSpanish ? 'Anual' : 'Yearly',
    price: '$29.99',
    billingPeriod: 'year',
  },
  {
    id: 'upfront.premium.monthly',
    title: isSpanish ? 'Mensual' : 'Monthly',
    price: '$4.99',
    billingPeriod: 'month',
  },
];

interface FakeBillingState {
  purchaseResult: (typeof PURCHASE_RESULTS)[number];
  latencyMs: number;
  ownedReceipts: Receipt[];
}

export class FakeBilling implements BillingService {
  readonly managementUrl = 'https://store.example/subscriptions';
  readonly store = createStore<FakeBillingState>(() => ({
    purchaseResult: 'success',
    latencyMs: 600,
    ownedReceipts: [],
  }));

  constructor(private readonly createId: () => string) {}

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    return PLANS;
  }

  async buy(planId: string): Promise<Receipt> {
    await this.connectToStore();
    const { purchaseResult, ownedReceipts } = this.store.getState();
    if (purchaseResult !== 'success') {
      throw new BillingError(
        purchaseResult,
        `purchaseResult is ${purchaseResult} for plan ${planId}`,
      );
    }
    // The development server's fake store accepts this format.
    const receipt: Receipt = { store: 'app_store', receipt: `fake:${planId}:${this.createId()}` };
    this.store.setState({ ownedReceipts: [...ownedReceipts, receipt] });
    return receipt;
  }

  async restore(): Promise<Receipt[]> {
    await this.connectToStore();
    return this.store.getState().ownedReceipts;
  }

  private async connectToStore(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, this.store.getState().latencyMs));
    if (this.store.getState().purchaseResult === 'unavailable') {
      throw new BillingError('unavailable', 'purchaseResult is unavailable');
    }
  }
}
