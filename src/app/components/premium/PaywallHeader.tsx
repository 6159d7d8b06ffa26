import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, useScreenSize } from '../../../common/ui';
import type { PaywallReason } from '../../hooks/premium/useOpenPaywall';
import { FREE_CUSTOM_MISSION_LIMIT } from '../../lib/limits';

interface PaywallHeaderProps {
  reason: PaywallReason;
  isBusy: boolean;
  onClose: () => void;
}

export function PaywallHeader({ reason, isBusy, onClose }: PaywallHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const headline = t('premium.headline');
  return (
    <>
      {!isShort && (
        <View className="absolute right-3 top-12">
          <Icon name="crown" size={124} color="onGradientTint" />
        </View>
      )}
      <View className="flex-row items-center justify-between gap-3">
        <Text preset="label" color="onGradient" className="shrink">
          {t('premium.name')}
        </Text>
        <IconButton
          icon="close"
          variant="translucent"
          label={t('common.close')}
          disabled={isBusy}
          onPress={onClose}
        />
      </View>
      <Text heading preset={isShort ? 'heading' : 'title'} color="onGradient" className="mt-1">
        {isShort ? headline.replace('\n', ' ') : headline}
      </Text>
      <Text preset={isShort ? 'caption' : 'body'} color="onGradient" className="mt-1.5">
        {t(`premium.reasons.${reason}`, { limit: FREE_CUSTOM_MISSION_LIMIT })}
      </Text>
    </>
  );
}
