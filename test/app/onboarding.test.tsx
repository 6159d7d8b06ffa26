import { screen } from '@testing-library/react-native';

import { createDeviceBlocker } from '../../src/app/services/device/nativeBlocker';
import {
  createFreshPhone,
  press,
  renderApp,
  restartApp,
  waitForTemplatesOffer,
} from '../support/renderApp';

async function reachPrompt(platform: 'ios' | 'android' = 'ios') {
  const phone = await createFreshPhone();
  phone.device.blocker.store.setState({ platform });
  await renderApp(phone);
  await press('Skip');
  await press('Continue');
  return phone;
}

async function reachPicker() {
  const phone = await reachPrompt();
  await press('Allow');
  return phone;
}

async function saveItem(name: string) {
  await press('Choose apps');
  await press(name, 'checkbox');
  await press('Done');
  await press('Save');
  await waitForTemplatesOffer();
}

it('skips to the card that explains the permission prompt', async () => {
  await renderApp(await createFreshPhone());

  await press('Skip');

  expect(screen.getByText(/asks for Screen Time access/)).toBeOnTheScreen();
});

it('explains a denial', async () => {
  await reachPrompt();

  await press("Don't Allow");

  expect(screen.getByRole('heading', { name: 'Blocking off' })).toBeOnTheScreen();
});

it('opens the Block Picker when Retry is allowed', async () => {
  await reachPrompt();
  await press("Don't Allow");

  await press('Retry');
  await press('Allow');

  expect(screen.getByRole('heading', { name: 'Blocked apps' })).toBeOnTheScreen();
});

it('offers Templates after continuing without blocking', async () => {
  await reachPrompt();
  await press("Don't Allow");

  await press('Continue without blocking');
  await waitForTemplatesOffer();

  expect(screen.getByRole('heading', { name: 'Start with a template' })).toBeOnTheScreen();
});

it('cannot save an empty selection', async () => {
  await reachPicker();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves one category with no apps', async () => {
  await reachPicker();

  await saveItem('Games');
  await press('Not now');

  expect(screen.getByText('Locked · 1 category')).toBeOnTheScreen();
});

it('requests notification permission only after the first selection is saved', async () => {
  const { device } = await reachPicker();
  expect(await device.notifier.getPermission()).toBe('undetermined');

  await saveItem('Clips');

  expect(await device.notifier.getPermission()).toBe('granted');
});

it('opens Templates from the offer', async () => {
  await reachPicker();
  await saveItem('Clips');

  await press('Browse templates');

  expect(screen.getByRole('button', { name: 'Add: Morning move' })).toBeOnTheScreen();
});

it('offers Templates only once', async () => {
  const phone = await reachPicker();
  await saveItem('Clips');
  await press('Not now');

  await restartApp(phone);
  await waitForTemplatesOffer();

  expect(screen.queryByText('Start with a template')).not.toBeOnTheScreen();
});

it('resumes at the Block Picker after a restart', async () => {
  const phone = await reachPicker();

  await restartApp(phone);

  expect(screen.getByRole('heading', { name: 'Blocked apps' })).toBeOnTheScreen();
});

it('reaches Home with Blocking off where the native module is absent', async () => {
  const phone = await createFreshPhone();
  await renderApp({ ...phone, services: { ...phone.services, blocker: createDeviceBlocker() } });

  await press('Skip');
  await press('Continue');
  await press('Continue without blocking');
  await waitForTemplatesOffer();
  await press('Not now');

  expect(screen.getByText('This device can’t block apps. You can still earn.')).toBeOnTheScreen();
});

describe('on Android', () => {
  it('shows the disclosure before any system page', async () => {
    const { device } = await reachPrompt('android');

    expect(screen.getByText(/checks which app is on screen/)).toBeOnTheScreen();
    expect(device.dialogs.store.getState().dialog).toBeNull();
  });

  it('opens an apps-only Block Picker after both permissions', async () => {
    await reachPrompt('android');

    await press('Agree and allow usage access');
    await press('Allow');
    await press('Allow display over apps');
    await press('Allow');

    expect(screen.getByText('Apps')).toBeOnTheScreen();
    expect(screen.queryByText(/Categories|Websites/)).not.toBeOnTheScreen();
  });
});

it('continues without blocking from the Block Picker', async () => {
  await reachPicker();

  await press('Continue without blocking');
  await waitForTemplatesOffer();
  await press('Not now');

  expect(screen.getByText('No apps are chosen. You can still earn.')).toBeOnTheScreen();
});

it.each([
  ['ios', 'Upfront needs Screen Time access. You can still earn.'],
  ['android', 'Upfront needs usage access. You can still earn.'],
] as const)('names the missing permission on Home on %s', async (platform, expectedText) => {
  await reachPrompt(platform);
  if (platform === 'ios') await press("Don't Allow");

  await press('Continue without blocking');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('resumes at the second Android permission after a restart', async () => {
  const phone = await reachPrompt('android');
  await press('Agree and allow usage access');
  await press('Allow');

  await restartApp(phone);

  expect(screen.getByRole('button', { name: 'Allow display over apps' })).toBeOnTheScreen();
});
