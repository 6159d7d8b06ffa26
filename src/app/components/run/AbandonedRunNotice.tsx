import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useAnnouncement } from '../../../common/ui';

export function AbandonedRunNotice(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('run.clockMessage'));

  return (
    <View className="grow items-center justify-center gap-3 px-4">
      <View className="mb-3 h-36 w-36 items-center justify-center rounded-full bg-on-gradient-tint">
        <Icon name="clock-alert-outline" size={72} color="onGradient" />
      </View>
      <Text heading preset="title" color="onGradient" className="text-center">
        {t('run.clockTitle')}
      </Text>
      <Text preset="lead" color="onGradient" className="text-center">
        {t('run.clockMessage')}
      </Text>
    </View>
  );
}
