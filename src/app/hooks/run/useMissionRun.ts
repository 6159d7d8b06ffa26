import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { finishMissionRun } from '../../actions/finishMissionRun';
import { cancelMissionRun, saveRunCheckpoint } from '../../actions/missionRuns';
import { syncAppState } from '../../actions/syncAppState';
import type { MissionRun, RunCheckpoint } from '../../lib/domain';
import { useAppContext } from '../useAppContext';
import { useAppNavigation, useOpenTab } from '../useAppNavigation';
import { useConfirmation, type Confirmation } from '../useConfirmation';
import { useLeaveGuard, useScreenExit } from '../useLeaveGuard';
import { reportFailure, useOperation, type Operation } from '../useOperation';
import { RunTracker } from './RunTracker';
import { showRewardToast } from './showRewardToast';
import { useRunHaptics } from './useRunHaptics';

interface MissionRunControls {
  tracker: RunTracker;
  finish: Operation;
  requestCancel: () => void;
  cancellation: Confirmation;
  isAbandonedByClock: boolean;
  dismissAbandonedRun: () => void;
}

export function useMissionRun(run: MissionRun, isRestored: boolean): MissionRunControls {
  const { t } = useTranslation();
  const { services, runAction, runTask } = useAppContext();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const exit = useScreenExit();
  const [tracker] = useState(() => new RunTracker(run, services, isRestored));
  const [isAbandonedByClock, setIsAbandonedByClock] = useState(false);
  useRunHaptics(run, tracker);

  useEffect(() => {
    if (isAbandonedByClock) return undefined;

    function saveCheckpoint(checkpoint: RunCheckpoint): void {
      runTask((deps) => saveRunCheckpoint(deps, run.id, checkpoint))
        .then(async ({ outcome }) => {
          if (outcome !== 'clockMovedBack') return;
          setIsAbandonedByClock(true);
          await runAction(syncAppState);
        })
        .catch((error: unknown) =>
          reportFailure(t, error, () => saveCheckpoint(tracker.getCheckpoint())),
        );
    }
    return tracker.start(saveCheckpoint);
  }, [tracker, run.id, isAbandonedByClock, runAction, runTask, t]);

  const cancel = useOperation(async () => {
    await runAction((deps) => cancelMissionRun(deps, run.id, tracker.getCheckpoint()));
    exit.leave(navigation.goBack);
  });
  const cancellation = useConfirmation(cancel.run);

  function requestCancel(): void {
    const { activeSeconds, repsDone } = tracker.getCheckpoint();
    const hasProgress = activeSeconds > 0 || (repsDone ?? 0) > 0;
    if (hasProgress && !isAbandonedByClock) cancellation.open();
    else cancel.run();
  }
  useLeaveGuard(exit, true, requestCancel);

  const finish = useOperation(async () => {
    const result = await runAction((deps) =>
      finishMissionRun(deps, run.id, tracker.getCheckpoint()),
    );
    switch (result.outcome) {
      case 'completed':
        exit.leave(() => openTab('Home'));
        showRewardToast(t, result.rewards);
        return;
      case 'notRunning':
        // An earlier attempt committed, and failed only in the sync that follows the commit.
        exit.leave(() => openTab('Home'));
        return;
      case 'clockMovedBack':
        setIsAbandonedByClock(true);
        return;
      case 'targetNotReached':
        return;
    }
  });

  return {
    tracker,
    finish,
    requestCancel,
    cancellation,
    isAbandonedByClock,
    dismissAbandonedRun: () => exit.leave(navigation.goBack),
  };
}
