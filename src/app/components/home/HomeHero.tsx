import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BalanceRing } from './BalanceRing';
import { NextActions } from './NextActions';
import { StatusChip } from './StatusChip';
import { STATUS_GRADIENTS } from './statusGradients';
import { Chip, CrossFadeGradient, IconButton, Text } from '../../../common/ui';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useSnapshot } from '../../hooks/useSnapshot';

const MIN_TOP_PADDING = 14;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const status = useSnapshot((snapshot) => snapshot.status);
  const streakDayCount = useSnapshot((snapshot) => snapshot.streakDayCount);

  return (
    <CrossFadeGradient
      name={STATUS_GRADIENTS[status]}
      className="rounded-b-[36px] px-5 pb-5"
      style={{ paddingTop: Math.max(insets.top + 2, MIN_TOP_PADDING) }}
    >
      <View className="flex-row items-center gap-2">
        <Text heading preset="heading" color="onGradient" className="flex-1">
          {t('common.appName')}
        </Text>
        <Chip
          variant="translucent"
          size="large"
          icon="fire"
          iconColor={streakDayCount > 0 ? 'gold' : 'onGradientMuted'}
          label={String(streakDayCount)}
          aria-label={t('home.streak', { count: streakDayCount })}
          onPress={() => openTab('Stats')}
        />
        <IconButton
          variant="translucent"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View className="mb-3.5 mt-1.5 items-center gap-2.5">
        <BalanceRing />
        <StatusChip />
      </View>
      <NextActions />
    </CrossFadeGradient>
  );
}
