import type { QueryClient } from '@tanstack/react-query';

import { acceptReceipt, cacheEntitlement } from '../../actions/entitlement';
import { isDefiniteRejection, type ServerEntitlement } from '../../api/entitlementApi';
import {
  deletePendingReceipt,
  insertPendingReceipt,
  listPendingReceipts,
} from '../../db/entitlement';
import type { Receipt } from '../../lib/domain';
import type { AppContextValue } from '../useAppContext';

export const ENTITLEMENT_QUERY = { queryKey: ['entitlement'] };

export type Verification =
  { outcome: 'accepted'; entitlement: ServerEntitlement } | { outcome: 'rejected' | 'unconfirmed' };

// Requests run outside the action queue, so that nothing else in the app waits for the network.

/** Resubmits the pending receipts, then caches the server's answer. A failure keeps the cache. */
export async function refreshEntitlement(
  context: AppContextValue,
  signal: AbortSignal,
): Promise<ServerEntitlement> {
  for (const receipt of await context.runTask(({ db }) => listPendingReceipts(db))) {
    const verification = await requestVerification(context, receipt, signal);
    if (!signal.aborted) await recordVerification(context, receipt, verification);
  }

  const entitlement = await context.api.fetchEntitlement(signal);
  await context.runAction(async (deps) => {
    if (!signal.aborted) await cacheEntitlement(deps, entitlement);
  });
  return entitlement;
}

export async function verifyReceipt(
  context: AppContextValue,
  queryClient: QueryClient,
  receipt: Receipt,
): Promise<Verification> {
  // If storing fails the request still goes out: once the server has the receipt, a refresh is enough.
  await Promise.allSettled([context.runAction(({ db }) => insertPendingReceipt(db, receipt))]);

  await queryClient.cancelQueries(ENTITLEMENT_QUERY);
  const verification = await requestVerification(context, receipt);
  // Closing the store's sheet foregrounds the app, which can start another refresh meanwhile.
  await queryClient.cancelQueries(ENTITLEMENT_QUERY);

  await recordVerification(context, receipt, verification);
  return verification;
}

async function requestVerification(
  { api }: AppContextValue,
  receipt: Receipt,
  signal?: AbortSignal,
): Promise<Verification> {
  try {
    return { outcome: 'accepted', entitlement: await api.verifyReceipt(receipt, signal) };
  } catch (error) {
    return { outcome: isDefiniteRejection(error) ? 'rejected' : 'unconfirmed' };
  }
}

async function recordVerification(
  { runAction }: AppContextValue,
  receipt: Receipt,
  verification: Verification,
): Promise<void> {
  if (verification.outcome === 'accepted') {
    await runAction((deps) => acceptReceipt(deps, receipt, verification.entitlement));
  } else if (verification.outcome === 'rejected') {
    await runAction(({ db }) => deletePendingReceipt(db, receipt));
  }
}
