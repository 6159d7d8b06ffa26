import { type Blocker, BlockerError } from '../Blocker';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(
    new BlockerError('unavailable', 'This build does not contain the UpfrontBlocker module.'),
  );
}

/** The calls that earning and Reset depend on succeed, so both work without the native module. */
export const unavailableBlocker: Blocker = {
  capabilities: {
    accessKind: 'screenTime',
    supportsCategoriesAndDomains: false,
    maxItemsPerKind: null,
    canTurnOffBlocking: false,
  },
  requestAuthorization: () => Promise.resolve('unavailable'),
  getAuthorizationStatus: () => Promise.resolve('unavailable'),
  getMissingPermissions: () => Promise.resolve([]),
  presentPicker: rejectAsUnavailable,
  applyShield: rejectAsUnavailable,
  clearShield: rejectAsUnavailable,
  startMonitor: rejectAsUnavailable,
  stopMonitor: () => Promise.resolve(),
  drainSpendEntries: () => Promise.resolve([]),
  acknowledgeClosedMonitors: () => Promise.resolve(),
  updateDisplayState: () => Promise.resolve(),
  disableBlocking: () => Promise.resolve(),
  addChangeListener: () => ({ remove: () => undefined }),
};
