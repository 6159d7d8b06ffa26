import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_GRADIENTS } from './statusGradients';
import { Button, useIsSettling, useScreenSize } from '../../../common/ui';
import { useLockAgain, useUnlock } from '../../hooks/spending';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useSnapshot } from '../../hooks/useSnapshot';

export function NextActions(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const openTab = useOpenTab();
  const unlock = useUnlock();
  const lockAgain = useLockAgain();
  const status = useSnapshot((snapshot) => snapshot.status);
  const hasMinutes = useSnapshot((snapshot) => snapshot.bank.balance > 0);
  const pointerEvents = useIsSettling(status) ? 'none' : 'auto';
  const primaryProps = { variant: 'white', gradient: STATUS_GRADIENTS[status] } as const;
  const earnProps = { icon: 'lightning-bolt', onPress: () => openTab('Missions') } as const;

  if (status === 'off' || !hasMinutes) {
    return <Button {...primaryProps} {...earnProps} label={t('home.earnMinutes')} />;
  }

  const isSpending = status === 'spending';
  return (
    <View className="flex-row flex-wrap gap-2.5" style={{ pointerEvents }}>
      <Button
        {...primaryProps}
        label={t(isSpending ? 'home.lockAgain' : 'home.unlock')}
        icon={isSpending ? 'lock' : 'lock-open-variant'}
        loading={unlock.isPending || lockAgain.isPending}
        onPress={() => (isSpending ? lockAgain.run() : unlock.run())}
        className="grow-[20]"
      />
      <Button
        {...earnProps}
        icon={isNarrow ? undefined : earnProps.icon}
        variant="translucent"
        label={t('home.earn')}
        className="grow"
      />
    </View>
  );
}
