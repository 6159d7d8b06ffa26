import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { HOME_URL, MISSIONS_URL } from '../../src/app/lib/deepLinks';
import { Button, EmptyState, Icon, Ring, Screen, Text } from '../../src/common/ui';
import type { FakeDevice } from '../FakeDevice';

/** What the user sees on opening a selected app, which depends on `isShieldApplied`. */
export function BlockedApp({
  device,
  onClose,
}: {
  device: FakeDevice;
  onClose: () => void;
}): ReactElement {
  const { isShieldApplied, display } = useStore(device.blocker.store);
  const balance = device.blocker.getShieldBalance();

  if (!isShieldApplied || !display) {
    const footer = (
      <>
        <Button label="Use for 1 minute" onPress={() => device.spendMinutesInBlockedApp(1)} />
        <Button label="Back to Upfront" variant="text" onPress={onClose} />
      </>
    );
    return (
      <View className="absolute inset-0">
        <Screen footer={footer}>
          <EmptyState
            className="grow"
            icon="play-box-multiple"
            tone="body"
            title="Clips is open"
            message="Nothing is shielding this app."
          />
        </Screen>
      </View>
    );
  }

  function openUpfront(): void {
    onClose();
    device.notifier.openUrl(balance === 0 ? MISSIONS_URL : HOME_URL);
  }

  const { text } = display;
  return (
    <View role="dialog" aria-label="Shield" className="absolute inset-0 gap-3 bg-navy px-5 pb-10">
      <View className="flex-1 items-center justify-center gap-3 px-3">
        <Ring size={98} progress={0.72} gradient="locked" plain>
          <Icon name="lock" size={36} color="onGradient" />
        </Ring>
        <Text heading preset="stat" color="onGradient" className="mt-4">
          {text.shieldTitle}
        </Text>
        <Text color="onGradientMuted" className="text-center">
          {balance === 0
            ? text.shieldEmptyMessage
            : text.shieldBalanceMessage.replace('{minutes}', String(balance))}
        </Text>
      </View>
      <Button label={text.shieldCloseButton} onPress={onClose} />
      <Button
        label={balance === 0 ? text.shieldEarnButton : text.shieldOpenButton}
        variant="whiteText"
        onPress={openUpfront}
      />
    </View>
  );
}
