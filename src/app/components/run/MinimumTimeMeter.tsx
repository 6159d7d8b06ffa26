import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { RunProps } from './types';
import { Icon, ProgressBar, Text } from '../../../common/ui';
import { getRequiredSeconds } from '../../lib/missionRun';

export function MinimumTimeMeter({ run, tracker }: RunProps): ReactElement {
  const { t } = useTranslation();
  const required = getRequiredSeconds(run);
  const elapsed = useStore(tracker.store, (state) => Math.min(state.activeSeconds, required));
  const valueText = t('run.secondsOf', { elapsed, required });

  return (
    <View className="flex-row items-center gap-3 self-stretch px-4">
      <Icon name="timer-outline" size={20} color="onGradient" />
      <ProgressBar
        progress={elapsed / required}
        color="onGradient"
        durationMs={millisecondsInSecond}
        linear
        label={t('run.minimumTime')}
        valueText={valueText}
        className="flex-1"
      />
      <Text preset="caption" color="onGradient" tabular className="min-w-[68px] text-right">
        {valueText}
      </Text>
    </View>
  );
}
