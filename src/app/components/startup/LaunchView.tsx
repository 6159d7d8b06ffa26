import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '../../../common/ui';

/** Has the splash screen's color. On a phone it is visible only while Retry reopens the database. */
export function LaunchView(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-navy">
      <Spinner label={t('common.loading')} color="onGradient" className="flex-1" />
    </View>
  );
}
