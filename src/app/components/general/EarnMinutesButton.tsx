import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../common/ui';
import { useOpenTab } from '../../hooks/useAppNavigation';

export function EarnMinutesButton(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Button
      label={t('home.earnMinutes')}
      icon="lightning-bolt"
      onPress={() => openTab('Missions')}
    />
  );
}
