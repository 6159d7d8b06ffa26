import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { listPendingReceipts } from '../../db/entitlement';
import type { Receipt } from '../../lib/domain';
import { BillingError } from '../../services/BillingService';
import { useAppContext } from '../useAppContext';
import { verifyReceipt, type Verification } from './verification';

export type PurchaseProblem =
  'failed' | 'unavailable' | 'restoreFailed' | 'nothingToRestore' | 'unconfirmed' | 'rejected';

export type PurchaseResult = PurchaseProblem | 'premium' | 'cancelled';
type PurchaseKind = 'buy' | 'restore';

export interface Purchase {
  pendingKind: PurchaseKind | null;
  buy: (planId: string) => void;
  restore: () => void;
  /** Resubmits the stored receipts, or the store's if none could be stored. */
  resubmit: () => void;
}

function classifyBillingError(error: unknown, kind: PurchaseKind): PurchaseResult {
  if (error instanceof BillingError && error.code !== 'failed') return error.code;
  return kind === 'buy' ? 'failed' : 'restoreFailed';
}

function classifyVerifications(verifications: Verification[], kind: PurchaseKind): PurchaseResult {
  if (verifications.some((result) => result.outcome === 'accepted' && result.entitlement.premium)) {
    return 'premium';
  }
  if (verifications.some((result) => result.outcome === 'unconfirmed')) return 'unconfirmed';
  const isRejected = verifications.some((result) => result.outcome === 'rejected');
  return isRejected || kind === 'buy' ? 'rejected' : 'nothingToRestore';
}

export function usePurchase(onResult: (result: PurchaseResult) => void): Purchase {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const [pendingKind, setPendingKind] = useState<PurchaseKind | null>(null);
  const isRunning = useRef(false);
  const { billing } = context.services;

  async function obtainAndVerify(
    kind: PurchaseKind,
    obtainReceipts: () => Promise<Receipt[]>,
  ): Promise<PurchaseResult> {
    let receipts: Receipt[];
    try {
      receipts = await obtainReceipts();
    } catch (error) {
      return classifyBillingError(error, kind);
    }

    const verifications: Verification[] = [];
    for (const receipt of receipts) {
      // After a storage failure the store still holds the purchase, and Restore recovers it.
      const verification = await verifyReceipt(context, queryClient, receipt).catch(
        (): Verification => ({ outcome: 'unconfirmed' }),
      );
      verifications.push(verification);
    }
    return classifyVerifications(verifications, kind);
  }

  async function startPurchase(
    kind: PurchaseKind,
    obtainReceipts: () => Promise<Receipt[]>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setPendingKind(kind);
    const result = await obtainAndVerify(kind, obtainReceipts);
    isRunning.current = false;
    setPendingKind(null);
    onResult(result);
  }

  return {
    pendingKind,
    buy: (planId) => void startPurchase('buy', async () => [await billing.buy(planId)]),
    restore: () => void startPurchase('restore', () => billing.restore()),
    resubmit: () =>
      void startPurchase('restore', async () => {
        const receipts = await context.runTask(({ db }) => listPendingReceipts(db));
        return receipts.length > 0 ? receipts : billing.restore();
      }),
  };
}
