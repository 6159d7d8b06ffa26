import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MinimumTimeMeter } from './MinimumTimeMeter';
import type { RunProps } from './types';
import { Text, useAnnouncement } from '../../../common/ui';
import { isTargetReached } from '../../lib/missionRun';

export function RunGuidance({ run, tracker }: RunProps): ReactElement {
  const { t } = useTranslation();
  const isPaused = useStore(tracker.store, (state) => state.isPaused);
  const isReady = useStore(tracker.store, (state) => isTargetReached(run, state));
  const typeHint = t(run.type === 'timed' ? 'run.timedHint' : 'run.repsHint');
  useAnnouncement(isReady ? t('run.readyHint') : undefined);

  function getLeadText(): string {
    if (isReady) return t('run.readyHint');
    return isPaused ? t('run.pausedHint') : (run.instructions ?? typeHint);
  }
  const notes = [
    run.instructions !== null && typeHint,
    run.category !== 'reset' && t('run.safety'),
  ].filter(Boolean);

  return (
    <View className="items-center gap-3 self-stretch">
      <Text preset="lead" color="onGradient" className="px-4 text-center">
        {getLeadText()}
      </Text>
      {run.type === 'reps' && <MinimumTimeMeter run={run} tracker={tracker} />}
      {notes.length > 0 && (
        <Text preset="caption" color="onGradient" className="text-center">
          {notes.join('\n')}
        </Text>
      )}
    </View>
  );
}
