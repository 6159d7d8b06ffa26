import { encodeSelection, PICKER_ITEMS } from '../../dev/fakeSelection';
import { clearSelection, saveSelection } from '../../src/app/actions/selection';
import { setNotificationsOn } from '../../src/app/actions/settings';
import { lockAgain, startSpendSession } from '../../src/app/actions/spending';
import { createOnboardedPhone, TWO_APPS } from '../support/createPhone';

const EMPTY_NOTIFICATION = 'Time bank empty. Earn more minutes.';

async function createSpendingPhone(balance: number) {
  const phone = await createOnboardedPhone({ balance });
  await phone.run(startSpendSession);
  return phone;
}

describe('Unlock', () => {
  it('lifts the shield with a monitor for the whole balance until midnight', async () => {
    const { device } = await createSpendingPhone(10);

    expect(device.blocker.state.isShieldApplied).toBe(false);
    expect(device.blocker.findOpenMonitor()).toMatchObject({
      budgetMinutes: 10,
      expiresAt: new Date(2027, 0, 12).getTime(),
    });
  });

  it('is refused with an empty bank', async () => {
    const phone = await createOnboardedPhone();

    expect(await phone.run(startSpendSession)).toBe('emptyBank');
  });

  it('is refused while blocking is off', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    await phone.run(clearSelection);

    expect(await phone.run(startSpendSession)).toBe('blockingOff');
  });

  it('opens one session for two taps', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });

    await Promise.all([phone.run(startSpendSession), phone.run(startSpendSession)]);

    expect(phone.query('select id from spend_sessions')).toHaveLength(1);
  });
});

describe('during a session', () => {
  it('charges nothing for time outside blocked apps', async () => {
    const phone = await createSpendingPhone(10);

    phone.device.advanceTime(3_600_000);
    await phone.sync();

    expect(await phone.getSnapshot()).toMatchObject({ status: 'spending', bank: { balance: 10 } });
  });

  it('extends the same session with a credit', async () => {
    const phone = await createSpendingPhone(3);
    phone.device.spendMinutesInBlockedApp(2);

    await phone.complete({ rewardMinutes: 5 });
    phone.device.spendMinutesInBlockedApp(60);
    await phone.sync();

    expect(phone.query('select minutes_used, end_reason from spend_sessions')).toEqual([
      { minutes_used: 8, end_reason: 'zero' },
    ]);
  });

  it('ends the session as manual when the selection changes', async () => {
    const phone = await createSpendingPhone(10);

    await phone.run((deps) => saveSelection(deps, encodeSelection(PICKER_ITEMS.slice(0, 3))));

    expect(await phone.getSnapshot()).toMatchObject({
      status: 'locked',
      latestSession: { endReason: 'manual' },
    });
  });

  it('keeps the session when the same selection is saved', async () => {
    const phone = await createSpendingPhone(10);

    await phone.run((deps) => saveSelection(deps, TWO_APPS));

    expect((await phone.getSnapshot()).status).toBe('spending');
  });

  it('ends the session as interrupted when the clock changes', async () => {
    const phone = await createSpendingPhone(10);

    phone.device.shiftDeviceTime(-3_600_000);
    await phone.sync();

    expect(await phone.getSnapshot()).toMatchObject({
      latestSession: { endReason: 'interrupted' },
      bank: { balance: 10 },
    });
  });

  it('charges minutes that were not merged before Lock again', async () => {
    const phone = await createSpendingPhone(10);
    phone.device.spendMinutesInBlockedApp(3);

    await phone.run(lockAgain);

    expect(phone.listDeltas()).toEqual([10, -1, -1, -1]);
  });
});

it('keeps the shield up after a credit while Locked', async () => {
  const phone = await createOnboardedPhone();

  await phone.complete();

  expect(phone.device.blocker.state.isShieldApplied).toBe(true);
});

it('gives the shield the new balance after a credit', async () => {
  const phone = await createOnboardedPhone();

  await phone.complete({ rewardMinutes: 7 });

  expect(phone.device.blocker.getShieldBalance()).toBe(7);
});

describe('notifications', () => {
  it('warns at one minute left of a budget of 3', async () => {
    const phone = await createSpendingPhone(3);

    phone.device.spendMinutesInBlockedApp(2);

    expect(phone.listNotifications()).toEqual(['One minute left in your time bank.']);
  });

  it('posts none when they are off', async () => {
    const phone = await createSpendingPhone(3);
    await phone.run((deps) => setNotificationsOn(deps, false));

    phone.device.spendMinutesInBlockedApp(3);
    await phone.sync();

    expect(phone.listNotifications()).toEqual([]);
  });

  it('posts the empty notification once when native code did not', async () => {
    const phone = await createSpendingPhone(1);
    phone.device.blocker.store.setState({ display: null });

    phone.device.spendMinutesInBlockedApp(1);
    await phone.sync();
    await phone.sync();

    expect(phone.listNotifications()).toEqual([EMPTY_NOTIFICATION]);
  });

  it('closes the session at zero when the system denies them', async () => {
    const phone = await createSpendingPhone(1);
    phone.device.notifier.store.setState({ permission: 'denied' });

    phone.device.spendMinutesInBlockedApp(1);
    await phone.sync();

    expect((await phone.getSnapshot()).latestSession?.endReason).toBe('zero');
  });

  it('acknowledges the monitor when posting fails', async () => {
    const phone = await createSpendingPhone(1);
    phone.device.blocker.store.setState({ display: null });
    jest.spyOn(phone.device.notifier, 'post').mockRejectedValue(new Error('Refused'));
    phone.device.spendMinutesInBlockedApp(1);

    await expect(phone.sync()).rejects.toThrow('Refused');

    expect(phone.device.blocker.state.monitors).toEqual([]);
  });
});
