import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ConfirmationSheet, Screen } from '../../common/ui';
import { BalancePill } from '../components/general/BalancePill';
import { AbandonedRunNotice } from '../components/run/AbandonedRunNotice';
import { RunButton } from '../components/run/RunButton';
import { RunGuidance } from '../components/run/RunGuidance';
import { RunRing } from '../components/run/RunRing';
import { RunTitle } from '../components/run/RunTitle';
import { useMissionRun } from '../hooks/run/useMissionRun';
import type { ScreenProps } from '../routes';

export function MissionRunScreen({ route }: ScreenProps<'MissionRun'>): ReactElement {
  const { t } = useTranslation();
  const { run, isRestored } = route.params;
  const controls = useMissionRun(run, isRestored);
  const { tracker, isAbandonedByClock } = controls;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const header = (
    <View className="min-h-[60px] flex-row-reverse flex-wrap content-center items-center justify-between px-5">
      <BalancePill isOnGradient />
      {!isAbandonedByClock && (
        <Chip
          variant="translucent"
          size="large"
          icon="close"
          label={t('common.cancel')}
          onPress={controls.requestCancel}
        />
      )}
    </View>
  );
  const footer = isAbandonedByClock ? (
    <Button
      variant="white"
      gradient={run.category}
      label={t('run.clockDismiss')}
      onPress={controls.dismissAbandonedRun}
    />
  ) : (
    <RunButton run={run} tracker={tracker} finish={controls.finish} />
  );

  return (
    <Screen gradient={run.category} header={header} footer={footer}>
      {isAbandonedByClock ? (
        <AbandonedRunNotice />
      ) : (
        <View className="grow items-center justify-center gap-3">
          <RunTitle run={run} />
          <View className="max-h-[348px] grow items-center justify-center">
            <RunRing run={run} tracker={tracker} />
          </View>
          <RunGuidance run={run} tracker={tracker} />
        </View>
      )}
      <ConfirmationSheet
        {...controls.cancellation.sheetProps}
        icon="flag-variant-outline"
        title={t('run.cancelTitle')}
        message={t('run.cancelMessage')}
        confirmLabel={t('run.cancelConfirm')}
        cancelLabel={t('run.cancelDismiss')}
      />
    </Screen>
  );
}
