import { and, eq } from 'drizzle-orm';

import type { Database } from './database';
import { SINGLE_ROW_ID } from './defaultRows';
import { defineQuery } from './preparedQueries';
import type { Entitlement, Receipt } from '../lib/domain';
import { isPremium } from '../lib/entitlement';
import { entitlement, pendingReceipts } from './schema/premium';

const getEntitlementQuery = defineQuery((db) => db.select().from(entitlement));

export async function findEntitlement(db: Database): Promise<Entitlement | null> {
  const [row] = await getEntitlementQuery(db).all();
  return row ?? null;
}

export async function hasPremium(db: Database, now: number): Promise<boolean> {
  return isPremium(await findEntitlement(db), now);
}

export async function upsertEntitlement(db: Database, value: Entitlement): Promise<void> {
  await db
    .insert(entitlement)
    .values({ ...value, id: SINGLE_ROW_ID })
    .onConflictDoUpdate({ target: entitlement.id, set: value });
}

const getPendingReceiptsQuery = defineQuery((db) => db.select().from(pendingReceipts));

export function listPendingReceipts(db: Database): Promise<Receipt[]> {
  return getPendingReceiptsQuery(db).all();
}

export async function insertPendingReceipt(db: Database, receipt: Receipt): Promise<void> {
  await db.insert(pendingReceipts).values(receipt).onConflictDoNothing();
}

export async function deletePendingReceipt(
  db: Database,
  { store, receipt }: Receipt,
): Promise<void> {
  await db
    .delete(pendingReceipts)
    .where(and(eq(pendingReceipts.store, store), eq(pendingReceipts.receipt, receipt)));
}
