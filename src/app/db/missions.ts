import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import { defineQuery } from './preparedQueries';
import type { Mission } from '../lib/domain';
import { missions } from './schema/missions';

const QUICK_START_MISSION_COUNT = 3;

const isNotDeleted = isNull(missions.deletedAt);
const insertionOrder = sql`rowid`;

export function listMissions(db: Database): Promise<Mission[]> {
  return db.select().from(missions).where(isNotDeleted).orderBy(insertionOrder);
}

/** SQLite sorts null last in descending order, so unused missions fill the remainder. */
const getQuickStartQuery = defineQuery((db) =>
  db
    .select()
    .from(missions)
    .where(isNotDeleted)
    .orderBy(desc(missions.lastRunAt), insertionOrder)
    .limit(QUICK_START_MISSION_COUNT),
);

export function listQuickStartMissions(db: Database): Promise<Mission[]> {
  return getQuickStartQuery(db).all();
}

export async function findMission(db: Database, id: string): Promise<Mission | null> {
  const [mission] = await db
    .select()
    .from(missions)
    .where(and(eq(missions.id, id), isNotDeleted));
  return mission ?? null;
}

export async function countCustomMissions(db: Database): Promise<number> {
  const [row] = await db
    .select({ missionCount: count() })
    .from(missions)
    .where(and(isNull(missions.templateId), isNotDeleted));
  return row?.missionCount ?? 0;
}

export async function insertMissions(
  db: Database,
  rows: (typeof missions.$inferInsert)[],
): Promise<void> {
  if (rows.length > 0) await db.insert(missions).values(rows);
}

export async function updateMission(
  db: Database,
  id: string,
  changes: Partial<Mission>,
): Promise<void> {
  await db.update(missions).set(changes).where(eq(missions.id, id));
}
