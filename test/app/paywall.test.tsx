import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Phone } from '../support/createPhone';
import {
  createReadyPhone,
  openTab,
  press,
  renderApp,
  restartApp,
  simulate,
  typeInto,
  waitMs,
} from '../support/renderApp';

async function renderWithStore(arrange?: (phone: Phone) => unknown) {
  const phone = await createReadyPhone();
  phone.device.billing.store.setState({ latencyMs: 0 });
  await arrange?.(phone);
  await renderApp(phone);
  return phone;
}

async function openPaywall(arrange?: (phone: Phone) => unknown) {
  const phone = await renderWithStore(arrange);
  await press('Settings');
  await press('Upgrade');
  return phone;
}

async function buyAndContinue() {
  await press('Buy');
  await press('Continue');
  await waitMs(200);
}

const setPurchaseResult = (purchaseResult) => (phone: Phone) =>
  phone.device.billing.store.setState({ purchaseResult });

it('shows the store prices with their periods', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: '$29.99 / year' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '$4.99 / month' })).toBeOnTheScreen();
});

it('buys the selected plan, which Settings then shows with its expiry', async () => {
  await openPaywall();

  await press(/^Monthly/, 'radio');
  await buyAndContinue();

  expect(screen.getByText('Premium · Monthly')).toBeOnTheScreen();
  expect(screen.getByText('Active until Feb 10, 2027')).toBeOnTheScreen();
});

it('links a subscriber to the store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const phone = await openPaywall();
  await buyAndContinue();

  await press('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(phone.device.billing.managementUrl);
});

it('shows no error for a cancelled purchase', async () => {
  await openPaywall(setPurchaseResult('cancelled'));

  await press('Buy');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

it('stays on the free plan after a failed purchase', async () => {
  const phone = await openPaywall(setPurchaseResult('failed'));

  await press('Buy');

  expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
  expect((await phone.getSnapshot()).isPremium).toBe(false);
});

it('says when the store is unavailable', async () => {
  await openPaywall(setPurchaseResult('unavailable'));

  expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
});

it('replaces the offline notice with the plans on reconnection', async () => {
  const phone = await openPaywall(({ device }) => device.api.store.setState({ mode: 'offline' }));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await simulate(() => phone.device.api.store.setState({ mode: 'fixed' }));

  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await press('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it('restores an owned subscription', async () => {
  const ownedReceipts = [{ store: 'app_store', receipt: 'fake:upfront.premium.yearly:1' } as const];
  await openPaywall(({ device }) => device.billing.store.setState({ ownedReceipts }));

  await press('Restore');

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

it('says that a charged purchase is safe when verification fails, and withholds Buy', async () => {
  await openPaywall(({ device }) => device.api.store.setState({ mode: '500' }));

  await press('Buy');

  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).not.toBeOnTheScreen();
});

it('shows the Terms inside the sheet', async () => {
  await openPaywall();

  await press('Terms', 'link');

  expect(screen.getByText(/renews until you cancel/)).toBeOnTheScreen();
});

it('keeps the draft of a 4th mission when dismissed', async () => {
  await renderWithStore((phone) =>
    Promise.all([phone.addMission(), phone.addMission(), phone.addMission()]),
  );
  await openTab('Missions');
  await press('Add mission');
  await typeInto('Name', 'Fourth');
  await press('Save');

  await press('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fourth');
});

it('adds the premium pack that opened it', async () => {
  await renderWithStore();
  await press(/^Pick a template/);
  await press('Get Premium: Strong core');

  await buyAndContinue();

  expect(screen.getByRole('button', { name: 'Added: Strong core' })).toBeOnTheScreen();
});

it('joins the premium challenge that opened it', async () => {
  await renderWithStore();
  await openTab('Challenges');
  await press('Premium: 10 body missions in 7 days');

  await buyAndContinue();

  expect(screen.getByText('0/10')).toBeOnTheScreen();
});

it('still withholds Buy after a restart while a purchase is unconfirmed', async () => {
  const phone = await openPaywall(({ device }) => device.api.store.setState({ mode: '500' }));
  await press('Buy');
  await restartApp(phone);

  await press('Settings');
  await press('Check');

  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
});

it('sends a receipt that could not be stored', async () => {
  const phone = await openPaywall();
  phone.device.storage.store.setState({ mode: 'full' });

  await press('Buy');

  expect(phone.device.api.store.getState().entitlement.premium).toBe(true);
});

it('reports a rejected receipt on Restore as unverified', async () => {
  await openPaywall(({ device }) => device.api.store.setState({ mode: '422' }));
  await press('Buy');

  await press('Restore');

  expect(screen.getByText('The purchase couldn’t be verified')).toBeOnTheScreen();
});

it('makes a subscriber premium again after a reset', async () => {
  const phone = await openPaywall();
  await buyAndContinue();

  await press('Reset all data');
  await press('Reset everything');

  expect(await phone.getSnapshot()).toMatchObject({
    isPremium: true,
    settings: { onboardingStep: 'intro' },
  });
});
