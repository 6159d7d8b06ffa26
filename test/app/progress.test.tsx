import { fireEvent, screen } from '@testing-library/react-native';

import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { lockAgain, startSpendSession } from '../../src/app/actions/spending';
import {
  createReadyPhone,
  finishTimedMission,
  openTab,
  press,
  renderApp,
  simulate,
  waitMs,
} from '../support/renderApp';

const DAY_MS = 86_400_000;

describe('Stats', () => {
  async function renderStats() {
    const phone = await createReadyPhone({ balance: 20 });
    phone.device.advanceTime(10 * DAY_MS);
    await phone.complete({ rewardMinutes: 5 });
    await phone.run(startSpendSession);
    phone.device.spendMinutesInBlockedApp(3);
    await phone.run(lockAgain);
    await renderApp(phone);
    await openTab('Stats');
    return phone;
  }

  it('is empty before the first mission', async () => {
    await renderApp(await createReadyPhone());

    await openTab('Stats');

    expect(screen.getByText('Finish a mission to see stats.')).toBeOnTheScreen();
  });

  it('totals the last 7 days', async () => {
    await renderStats();

    expect(
      screen.getByRole('img', { name: 'Last 7 days: 5 min earned, 3 min spent' }),
    ).toBeOnTheScreen();
  });

  it('totals the last 30 days', async () => {
    await renderStats();

    await press('30 days', 'radio');

    expect(
      screen.getByRole('img', { name: 'Last 30 days: 25 min earned, 3 min spent' }),
    ).toBeOnTheScreen();
  });

  it('shows the figures of a tapped day', async () => {
    await renderStats();
    await press('30 days', 'radio');

    await press(/^Mon, Jan 11/);

    expect(
      screen.getByRole('img', { name: 'Mon, Jan 11: 20 min earned, 0 min spent' }),
    ).toBeOnTheScreen();
  });

  it('draws one bar for each figure above zero', async () => {
    await renderStats();

    fireEvent(screen.getByTestId('day-chart'), 'layout', {
      nativeEvent: { layout: { width: 280 } },
    });

    expect(screen.getByTestId('day-chart').findAllByType('RNSVGPath')).toHaveLength(2);
  });

  it('lists a session with its start, end, minutes and ending', async () => {
    await renderStats();

    expect(screen.getByText('14:07 – 14:10')).toBeOnTheScreen();
    expect(screen.getByText('Today · locked again')).toBeOnTheScreen();
  });

  it('loads more sessions at the end of the list', async () => {
    const phone = await createReadyPhone({ balance: 1 });
    for (let index = 0; index < 32; index++) {
      await phone.run(startSpendSession);
      await phone.run(lockAgain);
    }
    await renderApp(phone);
    await openTab('Stats');

    fireEvent(screen.getByTestId('session-list'), 'endReached');
    await waitMs(200);

    expect(screen.getByTestId('session-list').props.data).toHaveLength(32);
  });

  it('includes a run that was finished after the first visit', async () => {
    const phone = await createReadyPhone();
    await phone.addMission();
    await renderApp(phone);
    await openTab('Stats');
    await openTab('Home');
    await finishTimedMission(phone);

    await openTab('Stats');

    expect(screen.getByText('mission done')).toBeOnTheScreen();
  });
});

it('shows the streak on Home', async () => {
  const phone = await createReadyPhone({ balance: 1 });
  phone.device.advanceToMidnight();
  await phone.complete();

  await renderApp(phone);

  expect(screen.getByRole('button', { name: '2-day streak' })).toBeOnTheScreen();
});

describe('Challenges', () => {
  async function createEnrolledPhone() {
    const phone = await createReadyPhone();
    await phone.run((deps) => joinChallenge(deps, 'any3In1'));
    return phone;
  }

  it('shows progress and the deadline after Join', async () => {
    await renderApp(await createReadyPhone());
    await openTab('Challenges');

    await press('Join: 5 movement missions in 3 days');

    expect(screen.getByText('0/5')).toBeOnTheScreen();
    expect(screen.getByText('Ends Thu 14:05 · 3 d left')).toBeOnTheScreen();
  });

  it('reports progress in the toast', async () => {
    const phone = await createEnrolledPhone();
    await phone.addMission();
    await renderApp(phone);

    await finishTimedMission(phone);

    expect(screen.getByText('3 missions in 1 day: 1/3')).toBeOnTheScreen();
  });

  it('shows a deadline that passed while the app was closed as failed', async () => {
    const phone = await createEnrolledPhone();
    phone.device.advanceTime(2 * DAY_MS);
    await renderApp(phone);

    await openTab('Challenges');

    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('offers to rejoin when the deadline passes on screen', async () => {
    const phone = await createEnrolledPhone();
    await renderApp(phone);
    await openTab('Challenges');
    await simulate(() => phone.device.advanceToMidnight());

    await simulate(() => phone.device.advanceTime(15 * 3_600_000));

    expect(screen.getByRole('button', { name: 'Rejoin: 3 missions in 1 day' })).toBeOnTheScreen();
  });
});
