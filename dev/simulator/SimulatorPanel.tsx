import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  SectionLabel,
  shadows,
  Text,
} from '../../src/common/ui';
import type { FakeDevice } from '../FakeDevice';
import { ServiceControls } from './ServiceControls';

export interface SimulatorPanelProps {
  device: FakeDevice;
  onClose: () => void;
  onOpenBlockedApp: () => void;
  onRestartApp: (task?: () => void) => void;
  onLoadSampleHistory: () => void;
}

function ControlGroup({
  label,
  controls,
}: {
  label: string;
  controls: Record<string, () => void>;
}): ReactElement {
  return (
    <>
      <SectionLabel label={label} />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(controls).map(([name, onPress]) => (
          <Button
            key={name}
            label={name}
            size="small"
            variant="tinted"
            className="grow"
            onPress={() => onPress()}
          />
        ))}
      </View>
    </>
  );
}

function NotificationList({
  device,
  onClose,
}: Pick<SimulatorPanelProps, 'device' | 'onClose'>): ReactElement {
  const { notifications } = useStore(device.notifier.store);
  return (
    <>
      <SectionLabel label="Notifications" />
      <ListGroup>
        {notifications.length === 0 && (
          <ListRow compact icon="bell-off" tone="neutral" title="None posted" />
        )}
        {notifications.map(({ body, url }, index) => (
          <ListRow
            key={index}
            compact
            icon="bell"
            title={body}
            onPress={() => {
              onClose();
              device.notifier.openUrl(url);
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function SimulatorPanel(props: SimulatorPanelProps): ReactElement {
  const { device, onClose, onOpenBlockedApp, onRestartApp, onLoadSampleHistory } = props;
  const insets = useSafeAreaInsets();
  const { isShieldApplied } = useStore(device.blocker.store);
  useStore(device.clock.store);
  const time = new Date(device.clock.getTime()).toLocaleString('en', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });

  return (
    <View
      className="absolute bottom-0 h-[55%] w-full rounded-t-sheet bg-sheet"
      style={{ boxShadow: shadows.overlay }}
    >
      <View className="flex-row items-center px-5 pb-1 pt-4">
        <View className="flex-1">
          <Text preset="heading">Device</Text>
          <Text preset="caption" color="muted">
            {time} · shield {isShieldApplied ? 'up' : 'down'}
          </Text>
        </View>
        <IconButton icon="close" label="Close simulator" onPress={onClose} />
      </View>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
      >
        <ControlGroup
          label="Blocking"
          controls={{
            'Open a blocked app': onOpenBlockedApp,
            'Use a blocked app for 1 minute': () => device.spendMinutesInBlockedApp(1),
            'Revoke authorization': () => device.blocker.revokeAuthorization(),
            'Fail the next monitor': () => device.blocker.failNextMonitor(),
          }}
        />
        <ControlGroup
          label="Clock"
          controls={{
            'Advance clock 10 seconds': () => device.advanceTime(10 * millisecondsInSecond),
            'Advance clock 1 minute': () => device.advanceTime(millisecondsInMinute),
            'Advance to midnight': () => device.advanceToMidnight(),
            'Set clock back 10 minutes': () => device.shiftDeviceTime(-10 * millisecondsInMinute),
            'Set clock forward 1 hour': () => device.shiftDeviceTime(millisecondsInHour),
          }}
        />
        <NotificationList device={device} onClose={onClose} />
        <ControlGroup
          label="App"
          controls={{ 'Load sample history': onLoadSampleHistory, 'Restart app': onRestartApp }}
        />
        <ServiceControls device={device} onRestartApp={onRestartApp} />
      </ScrollView>
    </View>
  );
}
