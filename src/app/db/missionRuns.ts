import { eq } from 'drizzle-orm';

import type { Database } from './database';
import type { MissionRun } from '../lib/domain';
import { missionRuns } from './schema/missions';

export async function findActiveRun(db: Database): Promise<MissionRun | null> {
  const [run] = await db.select().from(missionRuns).where(eq(missionRuns.status, 'running'));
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
