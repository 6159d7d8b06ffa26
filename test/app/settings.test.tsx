import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { startSpendSession } from '../../src/app/actions/spending';
import { TWO_APPS, type Phone } from '../support/createPhone';
import { createReadyPhone, press, renderApp, simulate, typeInto } from '../support/renderApp';

async function openSettings(arrange?: (phone: Phone) => unknown) {
  const phone = await createReadyPhone({ balance: 10 });
  await arrange?.(phone);
  await renderApp(phone);
  await press('Settings');
  return phone;
}

describe('Blocked apps', () => {
  async function openPickerWhileSpending() {
    const phone = await openSettings(({ run }) => run(startSpendSession));
    await press(/^Blocked apps/);
    await press('Change selection');
    return phone;
  }

  it('locks and returns Home when a change is saved', async () => {
    await openPickerWhileSpending();

    await press('Headlines', 'checkbox');
    await press('Done');
    await press('Save');

    expect(screen.getByText('Locked · 3 apps')).toBeOnTheScreen();
  });

  it('asks before dropping an unsaved selection', async () => {
    await openPickerWhileSpending();
    await press('Headlines', 'checkbox');
    await press('Done');

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('changes nothing when the picker is dismissed', async () => {
    const phone = await openPickerWhileSpending();

    await press('Headlines', 'checkbox');
    await press('Cancel');

    expect(await phone.getSnapshot()).toMatchObject({
      status: 'spending',
      settings: { selection: TWO_APPS },
    });
    expect(phone.device.blocker.state.isShieldApplied).toBe(false);
  });

  it('refuses 51 apps, names the limit and keeps the old selection shielded', async () => {
    const phone = await openSettings();
    await press(/^Blocked apps/);
    await press('Change selection');

    await press('Pick 51 apps');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/up to 50 apps/)).toBeOnTheScreen();
    expect(phone.device.blocker.state).toMatchObject({
      isShieldApplied: true,
      selectionData: TWO_APPS.selectionData,
    });
  });
});

describe('the daily earn cap', () => {
  it('is saved', async () => {
    await openSettings();
    await press(/^Daily earn cap/);

    await typeInto('Minutes a day', '240');
    await press('Save');

    expect(screen.getByText('240 min')).toBeOnTheScreen();
  });

  it.each(['9', '241', ''])('rejects "%s" at the field', async (text) => {
    await openSettings();
    await press(/^Daily earn cap/);

    await typeInto('Minutes a day', text);
    await press('Save');

    expect(screen.getByText('Enter a whole number from 10 to 240.')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('pass the toggle to native code', async () => {
    const phone = await openSettings();

    await press('Notifications', 'switch');

    expect(phone.device.blocker.state.display?.notificationsOn).toBe(false);
  });

  it('link to the system settings when denied there', async () => {
    const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openSettings(({ device }) => device.notifier.store.setState({ permission: 'denied' }));

    await press('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });
});

it('shares the history as a CSV file', async () => {
  const phone = await openSettings();

  await press('Export history');

  expect(phone.device.fileSharer.store.getState().file).toEqual({
    fileName: 'upfront-history.csv',
    content: expect.stringContaining('10,10,mission,Brisk walk'),
  });
});

it.each([
  ['Privacy', 'What is sent'],
  ['Terms', 'Missions and your safety'],
])('opens %s in the app', async (name, heading) => {
  await openSettings();

  await press(name);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('Reset all data', () => {
  async function confirmReset() {
    await press('Reset all data');
    await press('Reset everything');
  }

  it('keeps everything when declined', async () => {
    const phone = await openSettings();

    await press('Reset all data');
    await press('Keep my data');

    expect(phone.listDeltas()).toEqual([10]);
  });

  it('returns to onboarding', async () => {
    await openSettings();

    await confirmReset();

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it('deletes every record', async () => {
    const phone = await openSettings(async ({ run }) => {
      await run(startSpendSession);
      await run((deps) => joinChallenge(deps, 'any3In1'));
    });

    await confirmReset();

    const tableNames = phone
      .query(`select name from sqlite_master where type = 'table'`)
      .map(({ name }) => name);
    const populatedTables = tableNames.filter(
      (name) => phone.query(`select * from ${name}`).length > 0,
    );
    // The entitlement is refetched, and the other two hold one row of defaults.
    expect(populatedTables.sort()).toEqual(['bank', 'entitlement', 'settings']);
  });

  it('removes the shield and the notifications', async () => {
    const phone = await openSettings(({ run }) => run(startSpendSession));
    await simulate(() => phone.device.spendMinutesInBlockedApp(10));

    await confirmReset();

    expect(phone.device.blocker.state.isShieldApplied).toBe(false);
    expect(phone.listNotifications()).toEqual([]);
  });
});

describe('Turn off blocking', () => {
  it('is absent on iOS', async () => {
    await openSettings();

    expect(screen.queryByText('Turn off blocking')).not.toBeOnTheScreen();
  });

  it('removes the shield on Android', async () => {
    const phone = await openSettings(({ device }) => {
      device.blocker.store.setState({ platform: 'android' });
      device.blocker.grantAuthorization();
    });

    await press('Turn off blocking');
    await press('Turn off');

    expect(phone.device.blocker.state).toMatchObject({
      isShieldApplied: false,
      selectionData: null,
    });
  });
});
