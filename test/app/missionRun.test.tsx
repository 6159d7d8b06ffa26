import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';

import { REPS_MISSION, TIMED_MISSION, type Phone } from '../support/createPhone';
import {
  getBalanceDisplay,
  passSeconds,
  press,
  renderRun,
  restartApp,
  simulate,
  waitMs,
} from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

async function countReps(count: number) {
  for (let index = 0; index < count; index++) await press(/^Count a rep/);
}

const getStoredRun = (phone: Phone) => phone.query('select * from mission_runs').at(-1);

beforeEach(() => jest.clearAllMocks());

describe('time', () => {
  it('does not count in the background', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await simulate(() => phone.device.lifecycle.setForeground(false));
    await passSeconds(phone, 120);
    await simulate(() => phone.device.lifecycle.setForeground(true));

    expect(screen.getByRole('button', { name: /^Finish in (1:00|0:59)$/ })).toBeDisabled();
  });

  it('counts again after the return to the foreground', async () => {
    const phone = await renderRun(TIMED_MISSION);
    await simulate(() => phone.device.lifecycle.setForeground(false));
    await simulate(() => phone.device.lifecycle.setForeground(true));

    await passSeconds(phone, 60);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
  });

  it('gains nothing when the device time moves forward', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await simulate(() => phone.device.shiftDeviceTime(3_600_000));

    expect(screen.getByRole('button', { name: /^Finish in/ })).toBeDisabled();
  });

  it('is stored every 5 seconds', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await waitMs(7000);

    expect(getStoredRun(phone)).toMatchObject({ active_seconds: 5 });
  });

  it('is stored on leaving the foreground', async () => {
    const phone = await renderRun(TIMED_MISSION);
    await passSeconds(phone, 3);

    await simulate(() => phone.device.lifecycle.setForeground(false));

    expect(getStoredRun(phone)).toMatchObject({ active_seconds: 3 });
  });

  it('signals the target with a haptic', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await passSeconds(phone, 60);
    await passSeconds(phone, 5);

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('reps', () => {
  it('taps a haptic and stores each rep', async () => {
    const phone = await renderRun(REPS_MISSION);

    await countReps(2);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(2);
    expect(getStoredRun(phone)).toMatchObject({ reps_done: 2 });
  });

  it('waits for the minimum time after the last rep', async () => {
    await renderRun(REPS_MISSION);

    await countReps(3);

    expect(screen.getByRole('button', { name: /^Finish in 0:0\d$/ })).toBeDisabled();
  });

  it('can be tapped after the set', async () => {
    const phone = await renderRun(REPS_MISSION);
    await passSeconds(phone, 30);

    await countReps(3);
    await press('Finish');

    expect(getBalanceDisplay(10)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  it('reopens paused', async () => {
    const phone = await renderRun(TIMED_MISSION);
    await passSeconds(phone, 20);

    await restartApp(phone);
    await passSeconds(phone, 60);

    expect(screen.getByRole('img', { name: '0:40 left of 1:00' })).toBeOnTheScreen();
  });

  it('continues from the stored time on Resume', async () => {
    const phone = await renderRun(TIMED_MISSION);
    await passSeconds(phone, 20);
    await restartApp(phone);

    await press('Resume');
    await passSeconds(phone, 40);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
  });

  it('ends the run if the clock moved back meanwhile', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await restartApp(phone, () => phone.device.shiftDeviceTime(-600_000));

    expect(screen.getByRole('heading', { name: 'The clock changed' })).toBeOnTheScreen();
  });
});

it('abandons the run and says why when the clock moves back', async () => {
  const phone = await renderRun(TIMED_MISSION);

  await simulate(() => phone.device.shiftDeviceTime(-600_000));

  expect(screen.getByText(/moved back by more than 5 minutes/)).toBeOnTheScreen();
  expect(getStoredRun(phone)).toMatchObject({ status: 'abandoned' });
});

describe('Cancel', () => {
  it('needs no confirmation before any progress', async () => {
    const phone = await renderRun(TIMED_MISSION);

    await press('Cancel');

    expect(getStoredRun(phone)).toMatchObject({ status: 'abandoned' });
  });

  it('abandons a run with progress after confirmation', async () => {
    const phone = await renderRun(TIMED_MISSION);
    await passSeconds(phone, 10);

    await press('Cancel');
    await press('Give up');

    expect(getStoredRun(phone)).toMatchObject({ status: 'abandoned' });
    expect(screen.getByRole('button', { name: 'Start Plank' })).toBeOnTheScreen();
  });

  it('is what the Android back button does', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const phone = await renderRun(TIMED_MISSION);
    await passSeconds(phone, 10);
    const [, handleBackPress] = addEventListener.mock.calls[0];

    await simulate(handleBackPress);

    expect(screen.getByRole('heading', { name: 'Give up this mission?' })).toBeOnTheScreen();
  });
});

it('credits on Retry after a failed Finish', async () => {
  const phone = await renderRun(TIMED_MISSION);
  await passSeconds(phone, 60);
  phone.device.storage.store.setState({ mode: 'full' });
  await press('Finish');
  phone.device.storage.store.setState({ mode: 'working' });

  await press('Retry');

  expect(getBalanceDisplay(5)).toBeOnTheScreen();
});

it('turns the swipe-back gesture off', async () => {
  await renderRun(TIMED_MISSION);

  const runScreen = screen.root.findByType('RNSScreenStack').findAllByType('RNSScreen').at(-1);

  expect(runScreen?.props.gestureEnabled).toBe(false);
});
