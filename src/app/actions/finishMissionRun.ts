import type { ActionDependencies } from './dependencies';
import { commitMonitorReports } from './mergeSpendEntries';
import { saveRunCheckpoint } from './missionRuns';
import { syncBlocker, tryBlockerStep } from './syncBlocker';
import type { Database } from '../db/database';
import { listActiveEnrollments, updateEnrollment } from '../db/enrollments';
import { appendCredit, getBankState } from '../db/ledger';
import { findActiveRun, updateRun } from '../db/missionRuns';
import { runInTransaction } from '../db/preparedQueries';
import { getSettings } from '../db/settings';
import { findOpenSession } from '../db/spendSessions';
import { recordStreakDay } from '../db/streak';
import type { MissionRun, RunCheckpoint } from '../lib/domain';
import { isTargetReached } from '../lib/missionRun';
import { calculateRunRewards, type ChallengeAdvance, type RunRewards } from '../lib/runRewards';

export type FinishRunResult =
  | { outcome: 'completed'; rewards: RunRewards }
  | { outcome: 'targetNotReached' | 'clockMovedBack' | 'notRunning' };

export async function finishMissionRun(
  deps: ActionDependencies,
  runId: string,
  checkpoint: RunCheckpoint,
): Promise<FinishRunResult> {
  const { db, blocker, clock } = deps;
  if ((await findActiveRun(db))?.id !== runId) return { outcome: 'notRunning' };

  if (await findOpenSession(db)) {
    // A running monitor would close at its old budget, with the new minutes still in the bank.
    // The sync below acknowledges it, when the balance shows whether the bank is really empty.
    await blocker.stopMonitor('replaced');
    await commitMonitorReports(deps);
  } else {
    // A monitor can outlive a reset. Its minutes are not charged, so a failure must not stop earning.
    await tryBlockerStep(() => blocker.stopMonitor('replaced'));
  }

  const result = await runInTransaction(db, async (tx): Promise<FinishRunResult> => {
    const saved = await saveRunCheckpoint({ ...deps, db: tx }, runId, checkpoint);
    if (saved.outcome !== 'saved') return saved;
    if (!isTargetReached(saved.run, saved.run)) return { outcome: 'targetNotReached' };
    return { outcome: 'completed', rewards: await completeRun(tx, saved.run, clock.getTime()) };
  });

  await syncBlocker(deps);
  return result;
}

async function completeRun(tx: Database, run: MissionRun, endedAt: number): Promise<RunRewards> {
  const rewards = calculateRunRewards({
    mission: run,
    endedAt,
    bank: await getBankState(tx, await getSettings(tx), endedAt),
    activeEnrollments: await listActiveEnrollments(tx),
  });

  const { credit, challengeAdvances } = rewards;
  await updateRun(tx, run.id, {
    status: 'completed',
    endedAt,
    minutesAwarded: credit.earnedMinutes,
  });
  await appendCredit(tx, credit, { reason: 'mission', refId: run.id, at: endedAt });
  await recordStreakDay(tx, endedAt);
  for (const advance of challengeAdvances) await advanceEnrollment(tx, advance, endedAt);
  return rewards;
}

async function advanceEnrollment(
  tx: Database,
  { enrollmentId, progress, bonus }: ChallengeAdvance,
  endedAt: number,
): Promise<void> {
  if (!bonus) {
    await updateEnrollment(tx, enrollmentId, { progress });
    return;
  }
  await updateEnrollment(tx, enrollmentId, {
    progress,
    status: 'completed',
    endedAt,
    minutesAwarded: bonus.earnedMinutes,
  });
  await appendCredit(tx, bonus, { reason: 'challenge_bonus', refId: enrollmentId, at: endedAt });
}
