import type { DeviceEvent } from './scenarios';
import type { FakeDevice } from '../../dev/FakeDevice';

export function applyDeviceEvent(device: FakeDevice, event: DeviceEvent) {
  switch (event.kind) {
    case 'useBlockedApp':
      // Without its text the device posts nothing, which leaves the empty notification to the app.
      if (!event.canDeviceNotify) device.blocker.store.setState({ display: null });
      return device.spendMinutesInBlockedApp(event.minuteCount);
    case 'passMidnight':
      return device.advanceToMidnight();
    case 'passTime':
      return device.advanceTime(event.durationMs);
    case 'shiftClock':
      return device.shiftDeviceTime(event.offsetMs);
    case 'revokeAuthorization':
      return device.blocker.revokeAuthorization();
    case 'grantAuthorization':
      return device.blocker.grantAuthorization();
    case 'toggleNotificationPermission':
      return device.notifier.store.setState(({ permission }) => ({
        permission: permission === 'granted' ? 'denied' : 'granted',
      }));
  }
}
