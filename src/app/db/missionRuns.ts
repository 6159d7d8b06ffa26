import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { defineQuery } from './preparedQueries';
import type { MissionRun } from '../lib/domain';
import { missionRuns } from './schema/missions';

const getActiveRunQuery = defineQuery((db) =>
  db.select().from(missionRuns).where(eq(missionRuns.status, 'running')),
);

export async function findActiveRun(db: Database): Promise<MissionRun | null> {
  const [run] = await getActiveRunQuery(db).all();
  return run ?? null;
}

export async function insertRun(db: Database, run: MissionRun): Promise<void> {
  await db.insert(missionRuns).values(run);
}

export async function updateRun(
  db: Database,
  id: string,
  changes: Partial<MissionRun>,
): Promise<void> {
  await db.update(missionRuns).set(changes).where(eq(missionRuns.id, id));
}
