import { and, desc, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { defineQuery } from './preparedQueries';
import type { ChallengeEnrollment } from '../lib/domain';
import { challengeEnrollments } from './schema/challenges';

const FINISHED_ENROLLMENT_LIMIT = 10;

const isActive = isNull(challengeEnrollments.endedAt);

const getActiveEnrollmentsQuery = defineQuery((db) =>
  db.select().from(challengeEnrollments).where(isActive).orderBy(challengeEnrollments.deadline),
);

export function listActiveEnrollments(db: Database): Promise<ChallengeEnrollment[]> {
  return getActiveEnrollmentsQuery(db).all();
}

export function listRecentlyFinishedEnrollments(db: Database): Promise<ChallengeEnrollment[]> {
  return db
    .select()
    .from(challengeEnrollments)
    .where(isNotNull(challengeEnrollments.endedAt))
    .orderBy(desc(challengeEnrollments.endedAt))
    .limit(FINISHED_ENROLLMENT_LIMIT);
}

export async function insertEnrollment(
  db: Database,
  enrollment: ChallengeEnrollment,
): Promise<void> {
  await db.insert(challengeEnrollments).values(enrollment);
}

export async function updateEnrollment(
  db: Database,
  id: string,
  changes: Partial<ChallengeEnrollment>,
): Promise<void> {
  await db.update(challengeEnrollments).set(changes).where(eq(challengeEnrollments.id, id));
}

const getFailOverdueQuery = defineQuery((db) =>
  db
    .update(challengeEnrollments)
    .set({ status: 'failed', endedAt: sql`${challengeEnrollments.deadline}` })
    .where(and(isActive, lte(challengeEnrollments.deadline, sql.placeholder('now')))),
);

export async function failOverdueEnrollments(db: Database, now: number): Promise<void> {
  await getFailOverdueQuery(db).run({ now });
}
