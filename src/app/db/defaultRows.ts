import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { runInTransaction } from './preparedQueries';
import { bank, ledgerEntries, spendSessions } from './schema/bank';
import { challengeEnrollments } from './schema/challenges';
import { missionRuns, missions, streakDays } from './schema/missions';
import { entitlement } from './schema/premium';
import { settings } from './schema/settings';

export const SINGLE_ROW_ID = 1;

// `pendingReceipts` is absent: a paid purchase must still be verified.
const RESETTABLE_TABLES = [
  spendSessions,
  ledgerEntries,
  challengeEnrollments,
  streakDays,
  missionRuns,
  missions,
  entitlement,
  bank,
  settings,
];

export async function insertDefaultRows(db: Database): Promise<void> {
  await db.insert(settings).values({ id: SINGLE_ROW_ID }).onConflictDoNothing();
  await db.insert(bank).values({ id: SINGLE_ROW_ID }).onConflictDoNothing();
}

export async function restoreDefaultRows(db: Database): Promise<void> {
  // With foreign keys on, SQLite deletes row by row, and copies nearly the whole file to its log.
  await db.run(sql`pragma foreign_keys = off`);
  try {
    await runInTransaction(db, async (tx) => {
      for (const table of RESETTABLE_TABLES) await tx.delete(table);
      await insertDefaultRows(tx);
    });
  } finally {
    await db.run(sql`pragma foreign_keys = on`);
  }
}

export function requireSingleRow<Row>(rows: Row[], tableName: string): Row {
  const [row] = rows;
  if (!row) throw new Error(`Table ${tableName} has 0 rows; expected 1`);
  return row;
}
