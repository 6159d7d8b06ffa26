import type { MissionRun } from '../../lib/domain';
import { calculateRunRewards, type RunRewards } from '../../lib/runRewards';
import { useAppContext } from '../useAppContext';
import { useSnapshot } from '../useSnapshot';

export function useRewardPreview(run: MissionRun): RunRewards {
  const { clock } = useAppContext().services;
  const bank = useSnapshot((snapshot) => snapshot.bank);
  const activeEnrollments = useSnapshot((snapshot) => snapshot.activeEnrollments);
  return calculateRunRewards({ mission: run, endedAt: clock.getTime(), bank, activeEnrollments });
}
