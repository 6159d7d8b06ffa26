import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../common/ui';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useSnapshot } from '../../hooks/useSnapshot';

export function DailyCapMeter(): ReactElement {
  const { t } = useTranslation();
  const { earnedTodayMinutes, dailyEarnCap } = useFocusedValue(
    useSnapshot((snapshot) => snapshot.bank),
  );
  const isCapReached = earnedTodayMinutes >= dailyEarnCap;
  const valueText = t('home.earnedOfCap', { earned: earnedTodayMinutes, cap: dailyEarnCap });

  return (
    <View className="gap-1.5 px-4 pb-3.5 pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text preset="caption" weight="medium">
          {t('home.earnedToday')}
        </Text>
        <Text preset="caption" color="muted" tabular>
          {valueText}
        </Text>
      </View>
      <ProgressBar
        progress={earnedTodayMinutes / dailyEarnCap}
        color={isCapReached ? 'success' : 'brandFill'}
        label={t('home.earnedToday')}
        valueText={valueText}
      />
      {isCapReached && (
        <Text preset="caption" color="muted">
          {t('home.capReached')}
        </Text>
      )}
    </View>
  );
}
