import { sql } from 'drizzle-orm';
import { check, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RECEIPT_STORES } from '../../lib/domain';
import { isOneOf } from '../constraints';

export const entitlement = sqliteTable(
  'entitlement',
  {
    id: integer('id').primaryKey(),
    premium: integer('premium', { mode: 'boolean' }).notNull(),
    productId: text('product_id'),
    expiresAt: integer('expires_at'),
    checkedAt: integer('checked_at').notNull(),
  },
  (table) => [check('entitlement_single_row', sql`${table.id} = 1`)],
);

/** Receipts that the store issued and the server has neither accepted nor rejected. */
export const pendingReceipts = sqliteTable(
  'pending_receipts',
  {
    store: text('store', { enum: RECEIPT_STORES }).notNull(),
    receipt: text('receipt').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.receipt] }),
    check('pending_receipts_store', isOneOf(table.store, RECEIPT_STORES)),
  ],
);
