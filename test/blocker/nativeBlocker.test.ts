import { requireOptionalNativeModule } from 'expo';

import { createDeviceBlocker } from '../../src/app/services/device/nativeBlocker';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));

const capabilities = {
  accessKind: 'usageAccess',
  supportsCategoriesAndDomains: false,
  canTurnOffBlocking: true,
};
const options = { monitorId: 'monitor-1', sessionId: 'session-1', expiresAt: 86_400_000 };
const entry = { minuteIndex: 1, recordedAt: 60_000 };
const closure = { reason: 'zero', closedAt: 60_000, notificationPosted: true };
const report = { monitorId: 'monitor-1', sessionId: 'session-1', entries: [entry], closure };

function createBlocker(members) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(members && { capabilities, ...members });
  return createDeviceBlocker();
}

describe('with the native module', () => {
  it('reads an absent item limit as null', () => {
    const blocker = createBlocker({});

    expect(blocker.capabilities).toEqual({ ...capabilities, maxItemsPerKind: null });
  });

  it.each([
    ['applyShield', ['selection']],
    ['clearShield', []],
    ['startMonitor', [5, options]],
    ['stopMonitor', ['replaced']],
    ['acknowledgeClosedMonitors', [['monitor-1']]],
    ['updateDisplayState', [{ balance: 5, notificationsOn: true, text: {} }]],
    ['disableBlocking', []],
  ])('forwards the arguments of %s', async (name, args) => {
    const nativeFunction = jest.fn().mockResolvedValue(null);

    await createBlocker({ [name]: nativeFunction })[name](...args);

    expect(nativeFunction).toHaveBeenCalledWith(...args);
  });

  it.each([
    ['requestAuthorization', 'denied'],
    ['getAuthorizationStatus', 'approved'],
    ['getMissingPermissions', ['usageAccess', 'overlay']],
    ['presentPicker', { selectionData: '{}', appCount: 0, categoryCount: 1, webDomainCount: 0 }],
    ['drainSpendEntries', [report]],
  ])('returns the result of %s', async (name, result) => {
    const blocker = createBlocker({ [name]: async () => result });

    await expect(blocker[name]()).resolves.toEqual(result);
  });

  it.each([null, undefined])('reads a picker result of %s as cancelled', async (result) => {
    const blocker = createBlocker({ presentPicker: async () => result });

    await expect(blocker.presentPicker(null)).resolves.toBeNull();
  });

  it('reads an absent closure as an open monitor', async () => {
    const openReport = { monitorId: 'monitor-1', sessionId: 'session-1', entries: [] };
    const blocker = createBlocker({ drainSpendEntries: async () => [openReport] });

    await expect(blocker.drainSpendEntries()).resolves.toEqual([{ ...openReport, closure: null }]);
  });

  it('truncates a fractional timestamp', async () => {
    const entries = [{ minuteIndex: 1, recordedAt: 60_000.75 }];
    const blocker = createBlocker({ drainSpendEntries: async () => [{ ...report, entries }] });

    await expect(blocker.drainSpendEntries()).resolves.toEqual([report]);
  });

  it.each([
    ['no list', report],
    ['an empty monitorId', [{ ...report, monitorId: '' }]],
    ['no sessionId', [{ ...report, sessionId: undefined }]],
    ['no entries', [{ ...report, entries: null }]],
    ['a minuteIndex of 0', [{ ...report, entries: [{ ...entry, minuteIndex: 0 }] }]],
    ['a fractional minuteIndex', [{ ...report, entries: [{ ...entry, minuteIndex: 1.5 }] }]],
    ['a recordedAt of NaN', [{ ...report, entries: [{ ...entry, recordedAt: NaN }] }]],
    ['an unknown reason', [{ ...report, closure: { ...closure, reason: 'paused' } }]],
    ['a closedAt string', [{ ...report, closure: { ...closure, closedAt: '60000' } }]],
  ])('rejects reports with %s', async (_description, reports) => {
    const blocker = createBlocker({ drainSpendEntries: async () => reports });

    await expect(blocker.drainSpendEntries()).rejects.toMatchObject({ code: 'malformedResponse' });
  });

  it.each([
    ['getAuthorizationStatus', 'granted'],
    ['getMissingPermissions', ['camera']],
    ['presentPicker', { selectionData: '{}', appCount: -1, categoryCount: 0, webDomainCount: 0 }],
  ])('rejects a malformed result of %s', async (name, result) => {
    const blocker = createBlocker({ [name]: async () => result });

    await expect(blocker[name]()).rejects.toMatchObject({ code: 'malformedResponse' });
  });

  it.each([
    ['ERR_BLOCKER_UNAVAILABLE', 'unavailable'],
    ['ERR_BLOCKER_NOT_AUTHORIZED', 'notAuthorized'],
    ['ERR_BLOCKER_INVALID_ARGUMENT', 'invalidArgument'],
    ['ERR_BLOCKER_NO_OPEN_MONITOR', 'noOpenMonitor'],
    ['ERR_BLOCKER_FAILED', 'failed'],
    ['ERR_UNEXPECTED', 'failed'],
    [undefined, 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    const cause = Object.assign(new Error('Native detail'), { code: nativeCode });
    const blocker = createBlocker({ clearShield: () => Promise.reject(cause) });

    await expect(blocker.clearShield()).rejects.toMatchObject({
      name: 'BlockerError',
      message: 'clearShield failed: Native detail',
      code,
    });
  });

  it('rejects when a native function throws synchronously', async () => {
    const blocker = createBlocker({
      applyShield: () => {
        throw new Error('Invalid argument count');
      },
    });

    await expect(blocker.applyShield('selection')).rejects.toMatchObject({ code: 'failed' });
  });

  it('delivers change events until the subscription is removed', () => {
    const { EventEmitter } = jest.requireActual('expo');
    const emitter = new EventEmitter();
    const listener = jest.fn();
    const blocker = createBlocker({ addListener: emitter.addListener.bind(emitter) });
    const subscription = blocker.addChangeListener(listener);

    emitter.emit('onChange', {});
    subscription.remove();
    emitter.emit('onChange', {});

    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe('without the native module', () => {
  it.each([
    ['getAuthorizationStatus', 'unavailable'],
    ['requestAuthorization', 'unavailable'],
    ['getMissingPermissions', []],
    ['drainSpendEntries', []],
    ['stopMonitor', undefined],
    ['acknowledgeClosedMonitors', undefined],
    ['updateDisplayState', undefined],
    ['disableBlocking', undefined],
  ])('resolves %s to %j', async (name, expected) => {
    await expect(createBlocker(null)[name]()).resolves.toEqual(expected);
  });

  it.each(['presentPicker', 'applyShield', 'clearShield', 'startMonitor'])(
    'rejects %s as unavailable',
    async (name) => {
      await expect(createBlocker(null)[name]()).rejects.toMatchObject({ code: 'unavailable' });
    },
  );
});
