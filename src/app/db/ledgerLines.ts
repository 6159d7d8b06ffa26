import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { isNotSpendEntry } from './ledger';
import { FIRST_PAGE_CURSOR, type PageRequest } from './pagination';
import { defineQuery } from './preparedQueries';
import {
  isCreditLine,
  selectBalanceSources,
  type CreditLine,
  type LedgerLine,
} from '../lib/ledgerLine';
import { ledgerEntries, spendSessions } from './schema/bank';
import { challengeEnrollments } from './schema/challenges';
import { missionRuns } from './schema/missions';

type EntryLineReader = (db: Database, page: PageRequest) => Promise<LedgerLine[]>;

const listEntryLines = defineEntryLineReader(isNotSpendEntry);
// A literal instead of a bound parameter, so that SQLite can use the partial index.
const listEarningLines = defineEntryLineReader(sql`${ledgerEntries.earnedMinutes} > 0`);

const getSessionLinesQuery = defineQuery((db) =>
  db
    .select({ entryId: ledgerEntries.id, at: ledgerEntries.at, session: spendSessions })
    .from(spendSessions)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, spendSessions.lastEntryId))
    .where(lt(spendSessions.lastEntryId, sql.placeholder('before')))
    .orderBy(desc(spendSessions.lastEntryId))
    .limit(sql.placeholder('limit')),
);

export async function listLedgerLines(db: Database, page: PageRequest): Promise<LedgerLine[]> {
  const entryLines = await listEntryLines(db, page);
  const sessionLines = await listSessionLines(db, page);
  return [...entryLines, ...sessionLines]
    .sort((first, second) => second.entryId - first.entryId)
    .slice(0, page.limit);
}

export async function listBalanceSources(db: Database, balance: number): Promise<CreditLine[]> {
  if (balance === 0) return [];

  // Each of these credits earned at least one minute, so `balance` rows are enough.
  const lines = await listEarningLines(db, { before: FIRST_PAGE_CURSOR, limit: balance });
  return selectBalanceSources(lines.filter(isCreditLine), balance);
}

async function listSessionLines(db: Database, page: PageRequest): Promise<LedgerLine[]> {
  const rows = await getSessionLinesQuery(db).all({ ...page });
  return rows.map((row) => ({ ...row, reason: 'spend', delta: -row.session.minutesUsed }));
}

function defineEntryLineReader(filter: SQL): EntryLineReader {
  const getQuery = defineQuery((db) =>
    db
      .select({
        entryId: ledgerEntries.id,
        at: ledgerEntries.at,
        delta: ledgerEntries.delta,
        reason: ledgerEntries.reason,
        earnedMinutes: ledgerEntries.earnedMinutes,
        challengeId: challengeEnrollments.challengeId,
        run: {
          name: missionRuns.name,
          category: missionRuns.category,
          targetReps: missionRuns.targetReps,
          activeSeconds: missionRuns.activeSeconds,
        },
      })
      .from(ledgerEntries)
      .leftJoin(missionRuns, eq(missionRuns.id, ledgerEntries.refId))
      .leftJoin(challengeEnrollments, eq(challengeEnrollments.id, ledgerEntries.refId))
      .where(and(filter, lt(ledgerEntries.id, sql.placeholder('before'))))
      .orderBy(desc(ledgerEntries.id))
      .limit(sql.placeholder('limit')),
  );

  return async (db, page) => {
    const rows = await getQuery(db).all({ ...page });
    return rows.map(
      ({ entryId, at, delta, reason, earnedMinutes, challengeId, run }): LedgerLine => {
        if (reason === 'cap_trim') return { entryId, at, delta, reason };
        if (reason === 'mission' && run) return { entryId, at, delta, reason, run, earnedMinutes };
        if (reason === 'challenge_bonus' && challengeId) {
          return { entryId, at, delta, reason, challengeId, earnedMinutes };
        }
        throw new Error(`Ledger entry ${entryId} with reason ${reason} references no row`);
      },
    );
  };
}
