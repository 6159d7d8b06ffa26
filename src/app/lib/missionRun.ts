import { millisecondsInMinute } from 'date-fns/constants';

import type { MissionDefinition, RunCheckpoint, RunProgress } from './domain';
import { MIN_SECONDS_PER_REP } from './limits';

const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * millisecondsInMinute;

type MissionTarget = Pick<MissionDefinition, 'targetSeconds' | 'targetReps'>;

export function getRequiredSeconds(target: MissionTarget): number {
  return target.targetSeconds ?? (target.targetReps ?? 0) * MIN_SECONDS_PER_REP;
}

export function getRemainingSeconds(target: MissionTarget, activeSeconds: number): number {
  return Math.max(0, getRequiredSeconds(target) - activeSeconds);
}

export function getRemainingReps(target: MissionTarget, repsDone: number | null): number {
  return Math.max(0, (target.targetReps ?? 0) - (repsDone ?? 0));
}

export function isTargetReached(target: MissionTarget, progress: RunProgress): boolean {
  return (
    getRemainingSeconds(target, progress.activeSeconds) === 0 &&
    getRemainingReps(target, progress.repsDone) === 0
  );
}

export function hasClockMovedBack(latestDeviceTime: number, now: number): boolean {
  return latestDeviceTime - now > CLOCK_ROLLBACK_TOLERANCE_MS;
}

/** Takes the maximum of each field, so that a retried older checkpoint cannot undo progress. */
export function mergeCheckpoints(stored: RunCheckpoint, reported: RunCheckpoint): RunCheckpoint {
  return {
    activeSeconds: Math.max(stored.activeSeconds, reported.activeSeconds),
    repsDone: stored.repsDone === null ? null : Math.max(stored.repsDone, reported.repsDone ?? 0),
    latestDeviceTime: Math.max(stored.latestDeviceTime, reported.latestDeviceTime),
  };
}
