import { fireEvent, screen } from '@testing-library/react-native';

import { clearSelection } from '../../src/app/actions/selection';
import { startSpendSession } from '../../src/app/actions/spending';
import { MISSIONS_URL } from '../../src/app/lib/deepLinks';
import { BlockerError } from '../../src/app/services/Blocker';
import { REPS_MISSION } from '../support/createPhone';
import {
  createReadyPhone,
  getBalanceDisplay,
  press,
  renderApp,
  simulate,
  waitMs,
} from '../support/renderApp';

async function renderSpending(balance = 10) {
  const phone = await createReadyPhone({ balance });
  await phone.run(startSpendSession);
  await renderApp(phone);
  return phone;
}

it('opens Missions from Earn minutes', async () => {
  await renderApp(await createReadyPhone());

  await press('Earn minutes');

  expect(screen.getByText('No missions yet.')).toBeOnTheScreen();
});

it('unlocks in one tap', async () => {
  const phone = await createReadyPhone({ balance: 10 });
  await renderApp(phone);

  await press('Unlock now');

  expect(phone.device.blocker.state.isShieldApplied).toBe(false);
  expect(screen.getByText('Spending · 0 min used')).toBeOnTheScreen();
});

it('counts down with each minute used', async () => {
  const phone = await renderSpending(10);

  await simulate(() => phone.device.spendMinutesInBlockedApp(3));

  expect(screen.getByRole('img', { name: '7 minutes left' })).toBeOnTheScreen();
});

it('names the last credit and the older sources of the balance', async () => {
  const phone = await createReadyPhone({ balance: 5 });
  await phone.complete({ ...REPS_MISSION, targetReps: 20 });

  await renderApp(phone);

  expect(screen.getByText('+10 min from 20 squats · 14:06')).toBeOnTheScreen();
  expect(screen.getByText('Also from Brisk walk')).toBeOnTheScreen();
});

it('says why the unlock was earned while Spending', async () => {
  const phone = await renderSpending();

  await simulate(() => phone.device.spendMinutesInBlockedApp(3));

  expect(screen.getByText('You earned this with Brisk walk')).toBeOnTheScreen();
  expect(screen.getByText(/^−3 min in blocked apps/)).toBeOnTheScreen();
});

it('shows a mission name with markup as typed', async () => {
  const phone = await createReadyPhone();
  await phone.complete({ name: '<b>{{time}} & $t(home.earn)' });

  await renderApp(phone);

  expect(screen.getByText('+5 min from <b>{{time}} & $t(home.earn) · 14:06')).toBeOnTheScreen();
});

it('says that the minutes were kept after a midnight lock', async () => {
  const phone = await renderSpending();

  await simulate(() => phone.device.advanceToMidnight());

  expect(screen.getByText('Locked at midnight')).toBeOnTheScreen();
  expect(screen.getByText('Your unused minutes were kept.')).toBeOnTheScreen();
});

it('explains an interrupted session', async () => {
  const phone = await renderSpending();

  await simulate(() => phone.device.shiftDeviceTime(3_600_000));

  expect(screen.getByText('Your session was interrupted')).toBeOnTheScreen();
});

it('renews the daily meter at midnight while the app is open', async () => {
  const phone = await createReadyPhone({ balance: 10 });
  await renderApp(phone);

  await simulate(() => phone.device.advanceToMidnight());

  expect(screen.getByText('0 of 90 min')).toBeOnTheScreen();
});

it('unlocks on Retry after a failed Unlock', async () => {
  const phone = await createReadyPhone({ balance: 10 });
  phone.device.blocker.failNextMonitor();
  await renderApp(phone);
  await press('Unlock now');

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Lock again' })).toBeOnTheScreen();
});

it('opens Missions from the empty notification', async () => {
  const phone = await createReadyPhone();
  await renderApp(phone);

  await simulate(() => phone.device.notifier.openUrl(MISSIONS_URL));

  expect(screen.getByRole('button', { name: 'Missions' })).toBeSelected();
});

describe('Blocking off', () => {
  it('does not offer Unlock', async () => {
    const phone = await createReadyPhone({ balance: 10 });
    await renderApp(phone);

    await simulate(() => phone.device.blocker.revokeAuthorization());

    expect(screen.queryByRole('button', { name: 'Unlock now' })).not.toBeOnTheScreen();
  });

  it('offers the picker when nothing is selected', async () => {
    const phone = await createReadyPhone();
    await phone.run(clearSelection);
    await renderApp(phone);

    await press('Choose apps');

    expect(screen.getByRole('heading', { name: 'Blocked apps' })).toBeOnTheScreen();
  });

  it('names an enforcement failure', async () => {
    const phone = await createReadyPhone();
    jest
      .spyOn(phone.device.blocker, 'applyShield')
      .mockRejectedValue(new BlockerError('failed', 'Refused'));

    await renderApp(phone);

    expect(screen.getByText(/didn’t apply the lock/)).toBeOnTheScreen();
  });

  it('leads from a restored backup to the picker, with the ledger intact', async () => {
    const phone = await createReadyPhone({ balance: 10 });
    const { store } = phone.device.blocker;
    store.setState(store.getInitialState());
    await renderApp(phone);

    await press('Re-authorize');
    await press('Allow');

    expect(screen.getByRole('button', { name: 'Choose apps' })).toBeOnTheScreen();
    expect(getBalanceDisplay(10)).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  it('opens from the last ledger line, grouped by day', async () => {
    const phone = await createReadyPhone({ balance: 10 });
    phone.device.advanceToMidnight();
    await phone.complete();
    await renderApp(phone);

    await press(/^\+5 min from Plank/);

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Activity',
      'Today',
      'Yesterday',
    ]);
  });

  it('loads the next page at the end of the list', async () => {
    const phone = await createReadyPhone();
    for (let index = 0; index < 35; index++) await phone.complete({ rewardMinutes: 1 });
    await renderApp(phone);
    await press(/^\+1 min from Plank/);
    expect(screen.getByTestId('activity-list').props.data).toHaveLength(30);

    fireEvent(screen.getByTestId('activity-list'), 'endReached');
    await waitMs(200);

    expect(screen.getByTestId('activity-list').props.data).toHaveLength(35);
  });
});

it.each([
  [['Missions']],
  [['Missions', 'Add mission']],
  [['Missions', /^Templates/]],
  [['Start Plank']],
  [['Stats']],
  [['Challenges']],
  [['Settings']],
  [['Settings', 'Activity']],
  [['Settings', 'Privacy']],
  [['Settings', /^Blocked apps/]],
])('shows the balance after pressing %p', async (buttonNames) => {
  const phone = await createReadyPhone({ balance: 10 });
  await phone.addMission();
  await renderApp(phone);

  for (const name of buttonNames) await press(name);

  expect(getBalanceDisplay(10)).toBeOnTheScreen();
});
