import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { Database } from './database';
import { requireSingleRow } from './defaultRows';
import { defineQuery } from './preparedQueries';
import { getLocalDay } from '../lib/calendar';
import type { BankState, Credit } from '../lib/credit';
import type { Settings } from '../lib/domain';
import { bank, ledgerEntries } from './schema/bank';

type NewLedgerEntry = Omit<typeof ledgerEntries.$inferInsert, 'id'>;

interface CreditSource {
  reason: 'mission' | 'challenge_bonus';
  refId: string;
  at: number;
}

// A literal instead of a bound parameter, so that SQLite can use the partial indexes.
export const isNotSpendEntry = sql`${ledgerEntries.reason} <> 'spend'`;

const getBankQuery = defineQuery((db) => db.select().from(bank));

const getEarnedMinutesQuery = defineQuery((db) =>
  db
    .select({ minutes: sql<number | null>`sum(${ledgerEntries.delta})` })
    .from(ledgerEntries)
    .where(
      and(
        gte(ledgerEntries.at, sql.placeholder('start')),
        lt(ledgerEntries.at, sql.placeholder('end')),
        isNotSpendEntry,
      ),
    ),
);

export async function getBalance(db: Database): Promise<number> {
  return requireSingleRow(await getBankQuery(db).all(), 'bank').balance;
}

export async function getBankState(
  db: Database,
  settings: Settings,
  now: number,
): Promise<BankState> {
  const [earned] = await getEarnedMinutesQuery(db).all({ ...getLocalDay(now) });
  return {
    balance: await getBalance(db),
    bankCap: settings.bankCap,
    earnedTodayMinutes: earned?.minutes ?? 0,
    dailyEarnCap: settings.dailyEarnCap,
  };
}

/** The only writer of the ledger and the balance. `tx` must be an open transaction. */
export async function appendLedgerEntries(tx: Database, entries: NewLedgerEntry[]): Promise<void> {
  if (entries.length === 0) return;

  const totalDelta = entries.reduce((sum, entry) => sum + entry.delta, 0);
  await tx.insert(ledgerEntries).values(entries);
  await tx.update(bank).set({ balance: sql`${bank.balance} + ${totalDelta}` });
}

export async function appendCredit(
  tx: Database,
  credit: Credit,
  source: CreditSource,
): Promise<void> {
  const entries: NewLedgerEntry[] = [
    { ...source, delta: credit.creditedMinutes, earnedMinutes: credit.earnedMinutes },
    { ...source, delta: -credit.trimmedMinutes, reason: 'cap_trim' },
  ];
  await appendLedgerEntries(
    tx,
    entries.filter((entry) => entry.delta !== 0),
  );
}

export async function listChargedMinuteIndexes(
  db: Database,
  monitorId: string,
): Promise<Set<number | null>> {
  const rows = await db
    .select({ minuteIndex: ledgerEntries.minuteIndex })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.monitorId, monitorId));
  return new Set(rows.map((row) => row.minuteIndex));
}
