import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LEDGER_REASONS, SESSION_END_REASONS } from '../../lib/domain';
import { BANK_CAP_MINUTES } from '../../lib/limits';
import { isInRange, isOneOf } from '../constraints';

/** One row that holds the sum of the ledger, updated in the same transaction as each entry. */
export const bank = sqliteTable(
  'bank',
  {
    id: integer('id').primaryKey(),
    balance: integer('balance').notNull().default(0),
  },
  (table) => [
    check('bank_single_row', sql`${table.id} = 1`),
    check('bank_balance', isInRange(table.balance, { min: 0, max: BANK_CAP_MINUTES })),
  ],
);

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    id: integer('id').primaryKey(),
    at: integer('at').notNull(),
    delta: integer('delta').notNull(),
    reason: text('reason', { enum: LEDGER_REASONS }).notNull(),
    /** The id of a mission run, an enrollment or a spend session. A trim has its credit's. */
    refId: text('ref_id').notNull(),
    /** On a credit, `delta` minus its trim. It lets an index skip the credits that added nothing. */
    earnedMinutes: integer('earned_minutes').notNull().default(0),
    monitorId: text('monitor_id'),
    minuteIndex: integer('minute_index'),
  },
  (table) => [
    check('ledger_entries_reason', isOneOf(table.reason, LEDGER_REASONS)),
    check(
      'ledger_entries_delta',
      sql`case ${table.reason} when 'spend' then ${table.delta} = -1 when 'cap_trim' then ${table.delta} < 0 else ${table.delta} > 0 end`,
    ),
    check(
      'ledger_entries_spend_key',
      sql`(${table.reason} = 'spend') = (${table.monitorId} is not null and ${table.minuteIndex} is not null)`,
    ),
    check(
      'ledger_entries_earned_minutes',
      sql`${table.earnedMinutes} between 0 and max(${table.delta}, 0)`,
    ),
    uniqueIndex('ledger_entries_one_charge').on(table.monitorId, table.minuteIndex),
    uniqueIndex('ledger_entries_one_credit')
      .on(table.refId, table.reason)
      .where(sql`${table.reason} <> 'spend'`),
    index('ledger_entries_except_spend')
      .on(table.id)
      .where(sql`${table.reason} <> 'spend'`),
    index('ledger_entries_with_earned_minutes')
      .on(table.id)
      .where(sql`${table.earnedMinutes} > 0`),
    index('ledger_entries_by_time').on(table.at, table.reason, table.delta),
  ],
);

export const spendSessions = sqliteTable(
  'spend_sessions',
  {
    /** Insertion order, which a clock change cannot alter. */
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull().unique(),
    startedAt: integer('started_at').notNull(),
    expiresAt: integer('expires_at').notNull(),
    endedAt: integer('ended_at'),
    startBalance: integer('start_balance').notNull(),
    minutesUsed: integer('minutes_used').notNull(),
    endReason: text('end_reason', { enum: SESSION_END_REASONS }),
    /** The position of the session's single line in Activity. */
    lastEntryId: integer('last_entry_id').references(() => ledgerEntries.id),
  },
  (table) => [
    check(
      'spend_sessions_start_balance',
      isInRange(table.startBalance, { min: 1, max: BANK_CAP_MINUTES }),
    ),
    check('spend_sessions_minutes_used', sql`${table.minutesUsed} >= 0`),
    check('spend_sessions_end_reason', isOneOf(table.endReason, SESSION_END_REASONS)),
    check('spend_sessions_ended', sql`(${table.endedAt} is null) = (${table.endReason} is null)`),
    check(
      'spend_sessions_ended_at',
      sql`${table.endedAt} between ${table.startedAt} and ${table.expiresAt}`,
    ),
    index('spend_sessions_by_last_entry').on(table.lastEntryId),
    uniqueIndex('spend_sessions_one_open')
      .on(sql`(${table.endedAt} is null)`)
      .where(sql`${table.endedAt} is null`),
  ],
);
