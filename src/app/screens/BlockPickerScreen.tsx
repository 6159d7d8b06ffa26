import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockPickerView } from '../components/blocking/BlockPickerView';
import { StackHeader } from '../components/general/headers';
import { useOpenTab } from '../hooks/useAppNavigation';

export function BlockPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <BlockPickerView
      header={<StackHeader title={t('blocking.picker.title')} />}
      onSaved={() => openTab('Home')}
    />
  );
}
