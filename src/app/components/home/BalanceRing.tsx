import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_GRADIENTS } from './statusGradients';
import { CountUpText, Ring, Text, useScreenSize } from '../../../common/ui';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useSnapshot } from '../../hooks/useSnapshot';

const RING_SIZE = 224;
const COMPACT_RING_SIZE = 184;

export function BalanceRing(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useScreenSize().isShort;
  const status = useSnapshot((snapshot) => snapshot.status);
  const bankCap = useSnapshot((snapshot) => snapshot.bank.bankCap);
  const balance = useFocusedValue(useSnapshot((snapshot) => snapshot.bank.balance));
  const isSpending = status === 'spending';
  const lockedCaption = t(balance === bankCap ? 'home.bankFull' : 'home.inTheBank');

  return (
    <Ring
      size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
      progress={balance / bankCap}
      gradient={STATUS_GRADIENTS[status]}
      label={t(isSpending ? 'home.minutesLeft' : 'common.balance', { count: balance })}
    >
      <CountUpText
        value={balance}
        preset={isCompact ? 'numeralSmall' : 'numeral'}
        color="onGradient"
        className="-mt-1"
      />
      <Text
        preset={isCompact ? 'footnote' : 'subhead'}
        weight="medium"
        color="onGradientMuted"
        maxFontSizeMultiplier={1.1}
        className="-mt-1"
      >
        {isSpending ? t('home.left') : lockedCaption}
      </Text>
    </Ring>
  );
}
