import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createOnboardedPhone, createPhone, START_TIME, type Phone } from './createPhone';
import { SystemOverlays } from '../../dev/simulator/SystemOverlays';
import { App } from '../../src/App';
import type { MissionDefinition } from '../../src/app/lib/domain';
import { deviceClock } from '../../src/app/services/device/deviceClock';

/** Longer than a sheet's animation, so that what follows a sheet has happened. */
const SETTLE_MS = 400;
const TIMER_STEP_MS = 100;

beforeEach(() => {
  // Promises and the database run on real microtasks.
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  jest.clearAllTimers();
});

export function createFreshPhone() {
  return createPhone({ baseClock: deviceClock });
}

export function createReadyPhone({ balance = 0 } = {}) {
  return createOnboardedPhone({ balance, baseClock: deviceClock });
}

/** Advances the timers in steps, so that React renders between them. */
export async function waitMs(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIMER_STEP_MS, remainingMs)));
  }
}

export async function renderApp(phone: Phone) {
  render(
    <View style={{ flex: 1 }}>
      <App services={phone.services} />
      <SystemOverlays device={phone.device} />
    </View>,
  );
  await waitMs(SETTLE_MS);
}

export async function restartApp(phone: Phone, whileClosed?: () => void) {
  screen.unmount();
  await waitMs(TIMER_STEP_MS);
  whileClosed?.();
  await renderApp(phone);
}

/** Runs a device event and lets the app respond to it. */
export async function simulate(event: () => unknown) {
  await act(async () => void event());
  await waitMs(SETTLE_MS);
}

export function passSeconds(phone: Phone, seconds: number) {
  return simulate(() => phone.device.advanceTime(seconds * 1000));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitMs(SETTLE_MS);
}

export function waitForTemplatesOffer() {
  return waitMs(1000);
}

export function openTab(name: string) {
  return press(name);
}

export async function typeInto(label: string, text: string) {
  // A label's own `Text` has no accessibility label, so this finds only the input.
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitMs(TIMER_STEP_MS);
}

export async function renderRun(mission: MissionDefinition, phone?: Phone) {
  phone ??= await createReadyPhone();
  await phone.addMission(mission);
  await renderApp(phone);
  await press(`Start ${mission.name}`);
  return phone;
}

export async function finishTimedMission(phone: Phone, name = 'Plank') {
  await press(`Start ${name}`);
  await passSeconds(phone, 60);
  await press('Finish');
}

export function getBalanceDisplay(minutes: number) {
  return screen.getByRole('img', { name: new RegExp(`^${minutes} minutes? (in the bank|left)$`) });
}
