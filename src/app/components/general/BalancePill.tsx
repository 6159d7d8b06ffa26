import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, MiniRing } from '../../../common/ui';
import { useSnapshot } from '../../hooks/useSnapshot';

export function BalancePill({ isOnGradient = false }: { isOnGradient?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { balance, bankCap } = useSnapshot((snapshot) => snapshot.bank);

  return (
    <Chip
      label={t('common.minutes', { minutes: balance })}
      aria-label={t('common.balance', { count: balance })}
      size="medium"
      variant={isOnGradient ? 'translucent' : 'surface'}
      leading={
        <MiniRing progress={balance / bankCap} color={isOnGradient ? 'onGradient' : undefined} />
      }
    />
  );
}
