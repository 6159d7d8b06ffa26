import { desc, eq, lt, sql } from 'drizzle-orm';

import type { Database } from './database';
import { FIRST_PAGE_CURSOR, type PageRequest } from './pagination';
import { defineQuery } from './preparedQueries';
import type { SessionEndReason, SpendSession } from '../lib/domain';
import { ledgerEntries, spendSessions } from './schema/bank';

export type ListedSession = SpendSession & { sequence: number };

const getSessionsQuery = defineQuery((db) =>
  db
    .select()
    .from(spendSessions)
    .where(lt(spendSessions.sequence, sql.placeholder('before')))
    .orderBy(desc(spendSessions.sequence))
    .limit(sql.placeholder('limit')),
);

export function listSessions(db: Database, page: PageRequest): Promise<ListedSession[]> {
  return getSessionsQuery(db).all({ ...page });
}

export async function findLatestSession(db: Database): Promise<SpendSession | null> {
  const [session] = await listSessions(db, { before: FIRST_PAGE_CURSOR, limit: 1 });
  return session ?? null;
}

/** A session starts only when none is open, so only the latest can be open. */
export async function findOpenSession(db: Database): Promise<SpendSession | null> {
  const session = await findLatestSession(db);
  return session?.endedAt === null ? session : null;
}

export async function insertSession(db: Database, session: SpendSession): Promise<void> {
  await db.insert(spendSessions).values(session);
}

/** Call in the transaction that appended the session's `minuteCount` spend entries. */
export async function addSessionUsage(
  tx: Database,
  sessionId: string,
  minuteCount: number,
): Promise<void> {
  await tx
    .update(spendSessions)
    .set({
      minutesUsed: sql`${spendSessions.minutesUsed} + ${minuteCount}`,
      lastEntryId: sql`(select max(${ledgerEntries.id}) from ${ledgerEntries})`,
    })
    .where(eq(spendSessions.id, sessionId));
}

export async function closeSession(
  db: Database,
  session: SpendSession,
  end: { reason: SessionEndReason; at: number },
): Promise<void> {
  const endedAt =
    end.reason === 'expired_day'
      ? session.expiresAt
      : Math.min(Math.max(end.at, session.startedAt), session.expiresAt);
  await db
    .update(spendSessions)
    .set({ endedAt, endReason: end.reason })
    .where(eq(spendSessions.id, session.id));
}
