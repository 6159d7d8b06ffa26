import type { ActionDependencies } from './dependencies';
import type { ServerEntitlement } from '../api/entitlementApi';
import { deletePendingReceipt, upsertEntitlement } from '../db/entitlement';
import { runInTransaction } from '../db/preparedQueries';
import type { Receipt } from '../lib/domain';

export async function cacheEntitlement(
  { db, clock }: ActionDependencies,
  entitlement: ServerEntitlement,
): Promise<void> {
  await upsertEntitlement(db, { ...entitlement, checkedAt: clock.getTime() });
}

export async function acceptReceipt(
  deps: ActionDependencies,
  receipt: Receipt,
  entitlement: ServerEntitlement,
): Promise<void> {
  await runInTransaction(deps.db, async (tx) => {
    await cacheEntitlement({ ...deps, db: tx }, entitlement);
    await deletePendingReceipt(tx, receipt);
  });
}
