import type { ActionDependencies } from './dependencies';
import { findActiveRun, insertRun, updateRun } from '../db/missionRuns';
import { findMission, updateMission } from '../db/missions';
import { runInTransaction } from '../db/preparedQueries';
import type { MissionRun, RunCheckpoint } from '../lib/domain';
import { hasClockMovedBack, mergeCheckpoints } from '../lib/missionRun';

export type StartRunResult =
  { outcome: 'started' | 'alreadyRunning'; run: MissionRun } | { outcome: 'missionNotFound' };

export type CheckpointResult =
  { outcome: 'saved'; run: MissionRun } | { outcome: 'clockMovedBack' | 'notRunning' };

export async function startMissionRun(
  { db, clock, createId }: ActionDependencies,
  missionId: string,
): Promise<StartRunResult> {
  const activeRun = await findActiveRun(db);
  if (activeRun) return { outcome: 'alreadyRunning', run: activeRun };

  const mission = await findMission(db, missionId);
  if (!mission) return { outcome: 'missionNotFound' };

  const now = clock.getTime();
  const run: MissionRun = {
    id: createId(),
    missionId,
    name: mission.name,
    category: mission.category,
    type: mission.type,
    targetSeconds: mission.targetSeconds,
    targetReps: mission.targetReps,
    rewardMinutes: mission.rewardMinutes,
    instructions: mission.instructions,
    startedAt: now,
    endedAt: null,
    latestDeviceTime: now,
    status: 'running',
    repsDone: mission.type === 'reps' ? 0 : null,
    activeSeconds: 0,
    minutesAwarded: 0,
  };
  await runInTransaction(db, async (tx) => {
    await insertRun(tx, run);
    await updateMission(tx, missionId, { lastRunAt: now });
  });
  return { outcome: 'started', run };
}

/** Stores the run's progress, or abandons the run if the device time has moved back. */
export async function saveRunCheckpoint(
  { db, clock }: ActionDependencies,
  runId: string,
  reported: RunCheckpoint,
): Promise<CheckpointResult> {
  const run = await findActiveRun(db);
  if (run?.id !== runId) return { outcome: 'notRunning' };

  const now = clock.getTime();
  const checkpoint = mergeCheckpoints(run, {
    ...reported,
    latestDeviceTime: Math.max(reported.latestDeviceTime, now),
  });
  if (hasClockMovedBack(checkpoint.latestDeviceTime, now)) {
    await updateRun(db, runId, { ...checkpoint, status: 'abandoned', endedAt: now });
    return { outcome: 'clockMovedBack' };
  }
  await updateRun(db, runId, checkpoint);
  return { outcome: 'saved', run: { ...run, ...checkpoint } };
}

export async function cancelMissionRun(
  { db, clock }: ActionDependencies,
  runId: string,
  reported: RunCheckpoint,
): Promise<void> {
  const run = await findActiveRun(db);
  if (run?.id !== runId) return;

  const checkpoint = mergeCheckpoints(run, reported);
  await updateRun(db, runId, { ...checkpoint, status: 'abandoned', endedAt: clock.getTime() });
}
