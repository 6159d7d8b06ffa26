import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RunProps } from './types';
import { Button } from '../../../common/ui';
import type { Operation } from '../../hooks/useOperation';
import { formatCountdown } from '../../lib/createFormatter';
import { getRemainingReps, getRemainingSeconds } from '../../lib/missionRun';

export function RunButton({
  run,
  tracker,
  finish,
}: RunProps & { finish: Operation }): ReactElement {
  const { t } = useTranslation();
  const isPaused = useStore(tracker.store, (state) => state.isPaused);
  const pendingLabel = useStore(tracker.store, ({ activeSeconds, repsDone }) => {
    const remainingReps = getRemainingReps(run, repsDone);
    if (remainingReps > 0) return t('run.finishInReps', { count: remainingReps });
    const remainingSeconds = getRemainingSeconds(run, activeSeconds);
    return remainingSeconds > 0
      ? t('run.finishInTime', { time: formatCountdown(remainingSeconds) })
      : null;
  });
  const appearance = { variant: 'white', gradient: run.category } as const;

  if (isPaused && pendingLabel !== null) {
    return (
      <Button
        {...appearance}
        icon="play"
        label={t('run.resume')}
        onPress={() => tracker.resume()}
      />
    );
  }
  return (
    <Button
      {...appearance}
      icon={pendingLabel === null ? 'check' : 'lock'}
      label={pendingLabel ?? t('run.finish')}
      disabled={pendingLabel !== null}
      loading={finish.isPending}
      onPress={() => finish.run()}
    />
  );
}
