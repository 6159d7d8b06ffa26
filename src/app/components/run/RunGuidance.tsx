import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MinimumTimeMeter } from './MinimumTimeMeter';
import type { RunProps } from './types';
import { Text, useAnnouncement, useScreenSize } from '../../../common/ui';
import { isTargetReached } from '../../lib/missionRun';

export function RunGuidance({ run, tracker }: RunProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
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
    <View className={`items-center self-stretch ${isShort ? 'gap-1.5' : 'gap-3'}`}>
      <Text
        preset={isShort ? 'subhead' : 'lead'}
        color="onGradient"
        className={`text-center ${isShort ? '' : 'px-8'} ${run.type === 'timed' ? 'min-h-12' : ''}`}
      >
        {getLeadText()}
      </Text>
      {run.type === 'reps' && <MinimumTimeMeter run={run} tracker={tracker} />}
      {notes.length > 0 && (
        // The notes keep their space when the run is ready, so that the ring does not move.
        <Text
          preset={isShort ? 'footnote' : 'caption'}
          color="onGradient"
          aria-hidden={isReady}
          className="text-center"
          style={{ opacity: isReady ? 0 : 1 }}
        >
          {notes.join('\n')}
        </Text>
      )}
    </View>
  );
}
