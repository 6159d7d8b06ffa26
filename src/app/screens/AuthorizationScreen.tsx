import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthorizationView } from '../components/blocking/AuthorizationView';
import { StackHeader } from '../components/general/headers';
import type { ScreenProps } from '../routes';

export function AuthorizationScreen({ navigation }: ScreenProps<'Authorization'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthorizationView
      header={<StackHeader title={t('settings.blocking')} />}
      onApproved={() => navigation.replace('BlockPicker')}
      onSkip={() => navigation.goBack()}
    />
  );
}
