import { and, desc, eq, gt, lt, or, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { isNotSpendEntry } from './ledger';
import type { PageRequest } from './pagination';
import {
  isCreditLine,
  selectBalanceSources,
  type CreditLine,
  type LedgerLine,
} from '../lib/ledgerLine';
import { ledgerEntries, spendSessions } from './schema/bank';
import { challengeEnrollments } from './schema/challenges';
import { missionRuns } from './schema/missions';

export async function listLedgerLines(db: Database, page: PageRequest): Promise<LedgerLine[]> {
  const entryLines = await listEntryLines(db, lt(ledgerEntries.id, page.before), page.limit);
  const sessionLines = await listSessionLines(db, page);
  return [...entryLines, ...sessionLines]
    .sort((first, second) => second.entryId - first.entryId)
    .slice(0, page.limit);
}

export async function listBalanceSources(db: Database, balance: number): Promise<CreditLine[]> {
  if (balance === 0) return [];

  const hasEarnedMinutes = and(
    gt(ledgerEntries.delta, 0),
    or(gt(missionRuns.minutesAwarded, 0), gt(challengeEnrollments.minutesAwarded, 0)),
  );
  // Each of these credits earned at least one minute, so `balance` rows are enough.
  const lines = await listEntryLines(db, hasEarnedMinutes, balance);
  return selectBalanceSources(lines.filter(isCreditLine), balance);
}

async function listEntryLines(
  db: Database,
  filter: SQL | undefined,
  limit: number,
): Promise<LedgerLine[]> {
  const rows = await db
    .select({
      entryId: ledgerEntries.id,
      at: ledgerEntries.at,
      delta: ledgerEntries.delta,
      reason: ledgerEntries.reason,
      run: {
        name: missionRuns.name,
        category: missionRuns.category,
        targetReps: missionRuns.targetReps,
        activeSeconds: missionRuns.activeSeconds,
        minutesAwarded: missionRuns.minutesAwarded,
      },
      enrollment: {
        challengeId: challengeEnrollments.challengeId,
        minutesAwarded: challengeEnrollments.minutesAwarded,
      },
    })
    .from(ledgerEntries)
    .leftJoin(missionRuns, eq(missionRuns.id, ledgerEntries.refId))
    .leftJoin(challengeEnrollments, eq(challengeEnrollments.id, ledgerEntries.refId))
    .where(and(isNotSpendEntry, filter))
    .orderBy(desc(ledgerEntries.id))
    .limit(limit);

  return rows.map(({ entryId, at, delta, reason, run, enrollment }): LedgerLine => {
    if (reason === 'cap_trim') return { entryId, at, delta, reason };
    if (reason === 'mission' && run) {
      return { entryId, at, delta, reason, run, earnedMinutes: run.minutesAwarded };
    }
    if (reason === 'challenge_bonus' && enrollment) {
      const { challengeId, minutesAwarded } = enrollment;
      return { entryId, at, delta, reason, challengeId, earnedMinutes: minutesAwarded };
    }
    throw new Error(`Ledger entry ${entryId} with reason ${reason} references no row`);
  });
}

async function listSessionLines(db: Database, page: PageRequest): Promise<LedgerLine[]> {
  const rows = await db
    .select({ entryId: ledgerEntries.id, at: ledgerEntries.at, session: spendSessions })
    .from(spendSessions)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, spendSessions.lastEntryId))
    .where(lt(spendSessions.lastEntryId, page.before))
    .orderBy(desc(spendSessions.lastEntryId))
    .limit(page.limit);
  return rows.map((row) => ({ ...row, reason: 'spend', delta: -row.session.minutesUsed }));
}
