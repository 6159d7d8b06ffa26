import { resetAllData } from '../../src/app/actions/settings';
import { startSpendSession } from '../../src/app/actions/spending';
import { BlockerError } from '../../src/app/services/Blocker';
import { crashAtCall, forEachCrashPoint } from '../support/crash';
import { createOnboardedPhone, START_TIME } from '../support/createPhone';
import { finishRun, startRun } from '../support/runs';

const DAY_MS = 86_400_000;

async function createSpendingPhone({
  balance,
  minutesUsed,
}: {
  balance: number;
  minutesUsed: number;
}) {
  const phone = await createOnboardedPhone({ balance });
  await phone.run(startSpendSession);
  phone.device.spendMinutesInBlockedApp(minutesUsed);
  return phone;
}

describe('Unlock', () => {
  it('keeps the shield and the minutes when startMonitor throws', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    phone.device.blocker.failNextMonitor();

    const result = await phone.run(startSpendSession);

    expect(result).toBe('failed');
    expect(phone.device.blocker.state.isShieldApplied).toBe(true);
    expect(await phone.getSnapshot()).toMatchObject({ status: 'locked', bank: { balance: 10 } });
  });

  it('is never unshielded without a monitor, wherever the app dies', () =>
    forEachCrashPoint(async (callIndex) => {
      const phone = await createOnboardedPhone({ balance: 10 });
      const { blocker } = phone.device;

      const hasCrashed = await crashAtCall(phone, callIndex, () => phone.run(startSpendSession));

      expect(blocker.state.isShieldApplied || blocker.findOpenMonitor() !== undefined).toBe(true);
      return hasCrashed;
    }));

  it('is never Spending while shielded after a restart, wherever the app died', () =>
    forEachCrashPoint(async (callIndex) => {
      const phone = await createOnboardedPhone({ balance: 10 });
      const hasCrashed = await crashAtCall(phone, callIndex, () => phone.run(startSpendSession));

      await phone.restart();

      const { status } = await phone.getSnapshot();
      expect(status).toBe(phone.device.blocker.state.isShieldApplied ? 'locked' : 'spending');
      return hasCrashed;
    }));
});

describe('when the last tick of a budget of 1 arrives as a credit stops the monitor', () => {
  async function finishRunWithLastTick() {
    const phone = await createSpendingPhone({ balance: 1, minutesUsed: 0 });
    const { blocker } = phone.device;
    const run = await startRun(phone);
    const stopMonitor = blocker.stopMonitor.bind(blocker);
    jest.spyOn(blocker, 'stopMonitor').mockImplementationOnce((reason) => {
      // Without a display state, native code leaves the notification to the app.
      blocker.store.setState({ display: null });
      blocker.recordUsageMinute();
      return stopMonitor(reason);
    });
    await finishRun(phone, run.id);
    return phone;
  }

  it('orphans no monitor', async () => {
    const phone = await finishRunWithLastTick();

    expect(phone.device.blocker.state).toMatchObject({ monitors: [], isShieldApplied: true });
    expect(phone.listDeltas()).toEqual([1, -1, 5]);
  });

  it('posts no empty notification with minutes left', async () => {
    const phone = await finishRunWithLastTick();

    expect(phone.listNotifications()).toEqual([]);
  });
});

it('merges the same entries once, wherever the app dies', () =>
  forEachCrashPoint(async (callIndex) => {
    const phone = await createSpendingPhone({ balance: 3, minutesUsed: 3 });
    const hasCrashed = await crashAtCall(phone, callIndex, phone.sync);

    await phone.restart();

    expect(phone.listDeltas()).toEqual([3, -1, -1, -1]);
    return hasCrashed;
  }));

it('credits exactly once when Finish is retried, wherever the app died', () =>
  forEachCrashPoint(async (callIndex) => {
    const phone = await createSpendingPhone({ balance: 2, minutesUsed: 1 });
    const run = await startRun(phone);
    const hasCrashed = await crashAtCall(phone, callIndex, () => finishRun(phone, run.id));
    await phone.restart();

    await finishRun(phone, run.id);

    expect(phone.listDeltas()).toEqual([2, -1, 5]);
    return hasCrashed;
  }));

it('keeps 7 of 10 minutes when authorization is revoked after 3 while suspended', async () => {
  const phone = await createSpendingPhone({ balance: 10, minutesUsed: 3 });
  phone.device.blocker.revokeAuthorization();

  await phone.restart();

  expect(await phone.getSnapshot()).toMatchObject({
    status: 'off',
    latestSession: { endReason: 'interrupted' },
    bank: { balance: 7 },
  });
});

it('ends a session at its first midnight when the app opens two days later', async () => {
  const phone = await createSpendingPhone({ balance: 10, minutesUsed: 4 });
  phone.device.advanceTime(2 * DAY_MS);

  await phone.restart();

  expect(await phone.getSnapshot()).toMatchObject({
    status: 'locked',
    bank: { balance: 6 },
    latestSession: { endReason: 'expired_day', endedAt: new Date(2027, 0, 12).getTime() },
  });
});

it('dates a late entry within the day of its session', async () => {
  const phone = await createSpendingPhone({ balance: 10, minutesUsed: 0 });
  const [monitor] = phone.device.blocker.state.monitors;
  const entries = [{ minuteIndex: 1, recordedAt: START_TIME + DAY_MS }];
  phone.device.blocker.store.setState({ monitors: [{ ...monitor, entries }] });

  await phone.sync();

  expect((await phone.getSnapshot()).lastLedgerLine?.at).toBe(monitor.expiresAt - 1);
});

it('earns minutes while every Blocker call fails', async () => {
  const phone = await createOnboardedPhone();
  for (const method of [
    'drainSpendEntries',
    'stopMonitor',
    'applyShield',
    'updateDisplayState',
  ] as const) {
    jest
      .spyOn(phone.device.blocker, method)
      .mockRejectedValue(new BlockerError('failed', 'Refused'));
  }

  await phone.complete({ rewardMinutes: 5 });

  expect(await phone.getSnapshot()).toMatchObject({ status: 'off', bank: { balance: 5 } });
});

describe('Reset while Spending', () => {
  it('leaves no shield, monitor or entries after a late report', async () => {
    const phone = await createSpendingPhone({ balance: 10, minutesUsed: 3 });
    const lateReports = phone.device.blocker.state.monitors;
    await phone.run(resetAllData);

    phone.device.blocker.store.setState({ monitors: lateReports });
    await phone.sync();

    expect(phone.device.blocker.state).toMatchObject({ isShieldApplied: false, monitors: [] });
    expect(phone.listDeltas()).toEqual([]);
  });

  it('leaves a shield only with a stored selection, wherever the app dies', () =>
    forEachCrashPoint(async (callIndex) => {
      const phone = await createSpendingPhone({ balance: 3, minutesUsed: 3 });
      const hasCrashed = await crashAtCall(phone, callIndex, () => phone.run(resetAllData));

      await phone.restart();

      const { settings } = await phone.getSnapshot();
      expect(phone.device.blocker.state.isShieldApplied).toBe(settings.selection !== null);
      return hasCrashed;
    }));
});
