import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BlockedApp } from './BlockedApp';
import { SimulatorPanel, type SimulatorPanelProps } from './SimulatorPanel';

interface DeviceSimulatorProps extends Omit<SimulatorPanelProps, 'onClose' | 'onOpenBlockedApp'> {
  /** Sample history changes the device thousands of times, and each change would render the panel. */
  isHidden: boolean;
}

export function DeviceSimulator({ isHidden, ...props }: DeviceSimulatorProps): ReactElement | null {
  const { device } = props;
  const [view, setView] = useState<'handle' | 'panel' | 'blockedApp'>('handle');

  function setBlockedAppOpen(isOpen: boolean): void {
    setView(isOpen ? 'blockedApp' : 'handle');
    device.lifecycle.setForeground(!isOpen);
  }

  if (isHidden) return null;
  switch (view) {
    case 'blockedApp':
      return <BlockedApp device={device} onClose={() => setBlockedAppOpen(false)} />;
    case 'panel':
      return (
        <SimulatorPanel
          {...props}
          onClose={() => setView('handle')}
          onOpenBlockedApp={() => setBlockedAppOpen(true)}
        />
      );
    case 'handle':
      // The handle fits within the screens' 16-point margin, so it covers no content.
      return (
        <Pressable
          role="button"
          aria-label="Device simulator"
          hitSlop={{ left: 4 }}
          onPress={() => setView('panel')}
          className="absolute right-0 top-[30%] h-16 w-4 items-end justify-center"
        >
          <View className="h-11 w-1.5 rounded-l-full bg-control-track" />
        </Pressable>
      );
  }
}
