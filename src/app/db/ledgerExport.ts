import { eq, gt } from 'drizzle-orm';

import type { Database } from './database';
import type { ExportedEntry } from '../lib/ledgerCsv';
import { ledgerEntries } from './schema/bank';
import { challengeEnrollments } from './schema/challenges';
import { missionRuns } from './schema/missions';

/** Returns the `limit` oldest entries whose id is above `after`. */
export function listExportedEntries(
  db: Database,
  page: { after: number; limit: number },
): Promise<ExportedEntry[]> {
  return db
    .select({
      id: ledgerEntries.id,
      at: ledgerEntries.at,
      delta: ledgerEntries.delta,
      reason: ledgerEntries.reason,
      missionName: missionRuns.name,
      challengeId: challengeEnrollments.challengeId,
    })
    .from(ledgerEntries)
    .leftJoin(missionRuns, eq(missionRuns.id, ledgerEntries.refId))
    .leftJoin(challengeEnrollments, eq(challengeEnrollments.id, ledgerEntries.refId))
    .where(gt(ledgerEntries.id, page.after))
    .orderBy(ledgerEntries.id)
    .limit(page.limit);
}
