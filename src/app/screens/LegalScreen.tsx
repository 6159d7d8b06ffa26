import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../common/ui';
import { StackHeader } from '../components/general/headers';
import { LegalSections } from '../components/general/LegalSections';
import type { ScreenProps } from '../routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen header={<StackHeader title={t(`legal.${document}.title`)} />} contentClassName="pt-1">
      <LegalSections document={document} />
    </Screen>
  );
}
