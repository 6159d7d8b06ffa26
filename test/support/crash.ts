import type { Phone } from './createPhone';

const BLOCKER_CALLS = [
  'applyShield',
  'clearShield',
  'startMonitor',
  'stopMonitor',
  'drainSpendEntries',
  'acknowledgeClosedMonitors',
  'updateDisplayState',
  'disableBlocking',
  'getAuthorizationStatus',
] as const;

/**
 * Runs `operation` in a process that dies before its database or Blocker call number `callIndex`.
 * Resolves to false when the operation makes fewer calls than that.
 */
export async function crashAtCall(
  phone: Phone,
  callIndex: number,
  operation: () => Promise<unknown>,
) {
  let callCount = 0;
  function interceptCalls(target, method: string) {
    const original = target[method].bind(target);
    return jest.spyOn(target, method).mockImplementation((...args) => {
      if (callCount++ >= callIndex) throw new Error('The process has crashed');
      return original(...args);
    });
  }

  const spies = [
    interceptCalls(phone.sqlite, 'prepare'),
    ...BLOCKER_CALLS.map((method) => interceptCalls(phone.device.blocker, method)),
  ];
  await Promise.allSettled([operation()]);
  for (const spy of spies) spy.mockRestore();
  return callCount > callIndex;
}

/** Repeats `trial` for call index 0, 1, 2 and so on, until it reports that no crash happened. */
export async function forEachCrashPoint(trial: (callIndex: number) => Promise<boolean>) {
  let callIndex = 0;
  while (await trial(callIndex)) callIndex++;
  expect(callIndex).toBeGreaterThan(5);
}
