import { useState } from 'react';

import type { MissionRun } from '../../lib/domain';
import { calculateRunRewards, type RunRewards } from '../../lib/runRewards';
import { useAppContext } from '../useAppContext';
import { useSnapshot } from '../useSnapshot';

export function useRewardPreview(run: MissionRun): RunRewards {
  const { clock } = useAppContext().services;
  const snapshot = useSnapshot((current) => current);
  // After Finish the bank includes this run, while the screen is still sliding away.
  const [beforeFinish, setBeforeFinish] = useState(snapshot);
  if (snapshot.activeRun?.id === run.id && snapshot !== beforeFinish) setBeforeFinish(snapshot);

  const { bank, activeEnrollments } = beforeFinish;
  return calculateRunRewards({ mission: run, endedAt: clock.getTime(), bank, activeEnrollments });
}
