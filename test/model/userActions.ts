import assert from 'node:assert/strict';

import { findOpenSession } from './invariants';
import { createSelection, MISSION_ID, type Rows } from './ModelDatabase';
import type { Observer } from './Observer';
import type { UserAction } from './scenarios';
import type { Task } from '../../src/app/actions/createRuntime';
import { finishMissionRun } from '../../src/app/actions/finishMissionRun';
import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { cancelMissionRun, startMissionRun } from '../../src/app/actions/missionRuns';
import { saveMission } from '../../src/app/actions/missions';
import { clearSelection, saveSelection } from '../../src/app/actions/selection';
import { resetAllData, setDailyEarnCap } from '../../src/app/actions/settings';
import { lockAgain, startSpendSession } from '../../src/app/actions/spending';
import { syncAppState } from '../../src/app/actions/syncAppState';

const TARGET_SECONDS = 60;

export type SingleAction = Exclude<UserAction, { kind: 'startAndFinishRun' | 'completeChallenge' }>;

export function splitAction(action: UserAction): SingleAction[] {
  if (action.kind !== 'startAndFinishRun' && action.kind !== 'completeChallenge') return [action];

  const run: SingleAction[] = [
    { ...action, kind: 'startRun' },
    { kind: 'finishRun', isTargetReached: true },
  ];
  if (action.kind === 'startAndFinishRun') return run;
  return [{ kind: 'joinChallenge', challengeId: 'any3In1' }, ...run, ...run, ...run];
}

/** Finish and Cancel address the latest run even if it has ended, as a retry does. */
export function createTask(action: SingleAction, observer: Observer): Task<unknown> {
  const runId = observer.rows.runs.at(-1)?.id ?? 'no-run';
  const createCheckpoint = (activeSeconds: number) => ({
    activeSeconds,
    repsDone: null,
    latestDeviceTime: 0,
  });

  switch (action.kind) {
    case 'startRun':
      return async (deps) => {
        const { category, rewardMinutes } = action;
        const target = { type: 'timed', targetSeconds: TARGET_SECONDS, targetReps: null } as const;
        await saveMission(deps, MISSION_ID, { name: 'Plank', category, rewardMinutes, ...target });
        return startMissionRun(deps, MISSION_ID);
      };
    case 'finishRun': {
      if (action.isTargetReached) observer.finishableRunIds.add(runId);
      const activeSeconds = action.isTargetReached ? TARGET_SECONDS : TARGET_SECONDS - 1;
      return (deps) => finishMissionRun(deps, runId, createCheckpoint(activeSeconds));
    }
    case 'cancelRun':
      return (deps) => cancelMissionRun(deps, runId, createCheckpoint(0));
    case 'joinChallenge':
      return (deps) => joinChallenge(deps, action.challengeId);
    case 'saveSelection':
      return (deps) => saveSelection(deps, createSelection(action.appCount));
    case 'setDailyCap':
      return (deps) => setDailyEarnCap(deps, action.minutes);
    case 'unlock':
      return startSpendSession;
    case 'lockAgain':
      return lockAgain;
    case 'clearSelection':
      return clearSelection;
    case 'reset':
      return resetAllData;
    case 'sync':
      return syncAppState;
  }
}

interface Outcome {
  before: Rows;
  after: Rows;
  now: number;
  /** True if the app was synced and Locked before the action. */
  wasLocked: boolean;
}

/** An action that nothing interrupted must take effect: doing nothing would satisfy the invariants. */
export function checkOutcome(action: SingleAction, { before, after, now, wasLocked }: Outcome) {
  const [runBefore, runAfter] = [before.runs.at(-1), after.runs.at(-1)];
  switch (action.kind) {
    case 'startRun':
      assert.equal(runAfter.status, 'running');
      assert.equal(after.runs.length - before.runs.length, runBefore?.status === 'running' ? 0 : 1);
      return;
    case 'finishRun': {
      if (runBefore?.status !== 'running') return assert.equal(runAfter?.status, runBefore?.status);
      const hasClockMovedBack = runBefore.latest_device_time - now > 5 * 60_000;
      const statusOtherwise = action.isTargetReached ? 'completed' : 'running';
      return assert.equal(runAfter.status, hasClockMovedBack ? 'abandoned' : statusOtherwise);
    }
    case 'cancelRun':
      return assert.notEqual(runAfter?.status, 'running');
    case 'joinChallenge': {
      const enrollment = after.enrollments.findLast(
        (row) => row.challenge_id === action.challengeId,
      );
      return assert.ok(enrollment.status === 'active' && enrollment.deadline > now);
    }
    case 'saveSelection':
      assert.equal(after.selection_data, createSelection(action.appCount).selectionData);
      if (after.selection_data !== before.selection_data) assert.ok(!findOpenSession(after));
      return;
    case 'setDailyCap':
      return assert.equal(after.daily_earn_cap, action.minutes);
    case 'unlock':
      if (!wasLocked) return;
      assert.equal(after.sessions.length - before.sessions.length, before.balance > 0 ? 1 : 0);
      return assert.equal(Boolean(findOpenSession(after)), before.balance > 0);
    case 'lockAgain':
      return assert.ok(!findOpenSession(after), 'Lock again left the session open');
    case 'clearSelection':
      return assert.equal(after.selection_data, null);
    case 'reset':
      return assert.ok(after.credits.length + after.runs.length === 0 && !after.selection_data);
  }
}
