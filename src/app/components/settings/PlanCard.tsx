import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Gradient, Icon, Text, useScreenSize } from '../../../common/ui';
import { useOpenPaywall } from '../../hooks/premium/useOpenPaywall';
import { useCustomMissionCount } from '../../hooks/queries';
import { useFormatter } from '../../hooks/useLocalization';
import { useSnapshot } from '../../hooks/useSnapshot';
import { findBillingPeriod } from '../../lib/entitlement';
import { FREE_CUSTOM_MISSION_LIMIT } from '../../lib/limits';

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const openPaywall = useOpenPaywall();
  const { formatFullDate } = useFormatter();
  const subscription = useSnapshot((snapshot) =>
    snapshot.isPremium ? snapshot.entitlement : null,
  );
  const isUnconfirmed = useSnapshot(
    ({ isPremium, entitlement, hasPendingReceipt }) =>
      !isPremium && (hasPendingReceipt || entitlement?.premium === true),
  );
  const customMissionCount = useCustomMissionCount().data ?? 0;

  function describePlan(): { title: string; detail: string | null } {
    if (isUnconfirmed)
      return { title: t('premium.freePlan'), detail: t('premium.awaitingConfirmation') };
    if (!subscription) {
      const detail = t('premium.customMissions', {
        used: customMissionCount,
        limit: FREE_CUSTOM_MISSION_LIMIT,
      });
      return { title: t('premium.freePlan'), detail };
    }
    const { productId, expiresAt } = subscription;
    const period = findBillingPeriod(productId);
    return {
      title: period
        ? `${t('premium.activePlan')} · ${t(`premium.periods.${period}`)}`
        : t('premium.activePlan'),
      detail:
        expiresAt === null ? null : t('premium.activeUntil', { date: formatFullDate(expiresAt) }),
    };
  }
  const { title, detail } = describePlan();

  return (
    <Gradient
      name="locked"
      className="flex-row flex-wrap items-center justify-end gap-3 rounded-card p-4"
    >
      <View accessible className="max-w-full grow basis-36 flex-row items-center gap-3">
        {!isNarrow && (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-on-gradient-tint">
            <Icon name="crown" color="gold" />
          </View>
        )}
        <View className="flex-1">
          <Text preset="button" color="onGradient">
            {title}
          </Text>
          <Text preset="caption" color="onGradient">
            {detail}
          </Text>
        </View>
      </View>
      {!subscription && (
        <Button
          label={t(isUnconfirmed ? 'premium.check' : 'premium.upgrade')}
          variant="white"
          size="small"
          onPress={() => void openPaywall('settings')}
        />
      )}
    </Gradient>
  );
}
