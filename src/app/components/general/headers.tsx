import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalancePill } from './BalancePill';
import { ScreenHeader } from '../../../common/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TabHeader({ title }: { title: string }): ReactElement {
  return <ScreenHeader title={title} right={<BalancePill />} />;
}

export function StackHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title={title}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      right={<BalancePill />}
    />
  );
}
