import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { createStatusError } from '../../dev/FakeApi';
import { cacheEntitlement } from '../../src/app/actions/entitlement';
import { insertPendingReceipt } from '../../src/app/db/entitlement';
import type { Phone } from '../support/createPhone';
import {
  createReadyPhone,
  finishTimedMission,
  getBalanceDisplay,
  press,
  renderApp,
  restartApp,
  simulate,
  waitMs,
} from '../support/renderApp';

const DAY_MS = 86_400_000;
const REQUEST_TIMEOUT_MS = 8000;
const PREMIUM = { premium: true, productId: 'upfront.premium.yearly', expiresAt: null };
const FREE = { premium: false, productId: null, expiresAt: null };
const RECEIPT = { store: 'app_store', receipt: 'fake:upfront.premium.yearly:1' } as const;

const isPremium = async (phone: Phone) => (await phone.getSnapshot()).isPremium;
const setApiMode = (phone: Phone, mode) => phone.device.api.store.setState({ mode });
const createResponse = (config, data: unknown) => ({
  config,
  data,
  status: 200,
  statusText: '',
  headers: {},
});

function replaceAdapter(phone: Phone, adapter: AxiosAdapter) {
  const mock = jest.fn(adapter);
  phone.services.api.adapter = mock;
  return mock;
}

async function createSubscriberPhone() {
  const phone = await createReadyPhone();
  await phone.run((deps) => cacheEntitlement(deps, PREMIUM));
  return phone;
}

async function buyFromSettings(phone: Phone) {
  phone.device.billing.store.setState({ latencyMs: 0 });
  await press('Settings');
  await press('Upgrade');
  await press('Buy');
}

describe.each(['delayed', 'offline', '422', '500'])('when the API is %s', (mode) => {
  it.each([
    [6, 'Premium · Yearly'],
    [8, 'Free plan'],
  ])('on day %i of the cache, Settings shows %s', async (dayCount, expectedPlan) => {
    const phone = await createSubscriberPhone();
    setApiMode(phone, mode);
    phone.device.advanceTime(dayCount * DAY_MS);
    await renderApp(phone);

    await waitMs(REQUEST_TIMEOUT_MS);
    await press('Settings');

    expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  it('is invalid when the clock is set 8 days back', async () => {
    const phone = await createSubscriberPhone();

    phone.device.shiftDeviceTime(-8 * DAY_MS);

    expect(await isPremium(phone)).toBe(false);
  });

  it('is valid after expiresAt', async () => {
    const phone = await createReadyPhone();

    await phone.run((deps) => cacheEntitlement(deps, { ...PREMIUM, expiresAt: 0 }));

    expect(await isPremium(phone)).toBe(true);
  });

  it('is not replaced by a web page with status 200', async () => {
    const phone = await createSubscriberPhone();
    replaceAdapter(phone, async (config) => createResponse(config, '<html>Sign in</html>'));

    await renderApp(phone);

    expect(await isPremium(phone)).toBe(true);
  });

  it('is replaced when the server answers that premium ended', async () => {
    const phone = await createSubscriberPhone();

    await renderApp(phone);

    expect(await isPremium(phone)).toBe(false);
  });
});

describe('a refresh', () => {
  it('sends only the installation token, with a timeout of 8 s', async () => {
    const phone = await createReadyPhone({ balance: 10 });
    const adapter = replaceAdapter(phone, async (config) => createResponse(config, FREE));

    await renderApp(phone);

    const [[{ url, data, params, timeout, headers }]] = adapter.mock.calls;
    expect({ url, data, params, timeout }).toEqual({
      url: '/entitlement',
      timeout: REQUEST_TIMEOUT_MS,
    });
    expect(headers.Authorization).toBe(`Bearer ${'a'.repeat(64)}`);
  });

  it('runs on foreground', async () => {
    const phone = await createReadyPhone();
    await renderApp(phone);
    phone.device.api.store.setState({ entitlement: PREMIUM });

    await simulate(() => phone.device.lifecycle.setForeground(true));

    expect(await isPremium(phone)).toBe(true);
  });

  it('runs on reconnection', async () => {
    const phone = await createReadyPhone();
    phone.device.api.store.setState({ mode: 'offline', entitlement: PREMIUM });
    await renderApp(phone);

    await simulate(() => setApiMode(phone, 'fixed'));

    expect(await isPremium(phone)).toBe(true);
  });

  it('delays no other action', async () => {
    const phone = await createReadyPhone();
    await phone.addMission();
    replaceAdapter(phone, () => new Promise(() => {}));
    await renderApp(phone);

    await finishTimedMission(phone);

    expect(getBalanceDisplay(5)).toBeOnTheScreen();
  });

  it('cannot overwrite a purchase with an older answer', async () => {
    const phone = await createReadyPhone();
    let answerRefresh = () => {};
    replaceAdapter(phone, async (config) => {
      if (config.method === 'post') return createResponse(config, PREMIUM);
      await new Promise<void>((resolve) => (answerRefresh = resolve));
      return createResponse(config, FREE);
    });
    await renderApp(phone);
    await buyFromSettings(phone);

    await simulate(answerRefresh);

    expect(await isPremium(phone)).toBe(true);
  });
});

describe('an unverified receipt', () => {
  it('grants premium when it is accepted after a restart', async () => {
    const phone = await createReadyPhone();
    setApiMode(phone, '500');
    await renderApp(phone);
    await buyFromSettings(phone);
    expect(await isPremium(phone)).toBe(false);

    await restartApp(phone, () => setApiMode(phone, 'fixed'));

    expect(await isPremium(phone)).toBe(true);
    expect(phone.query('select * from pending_receipts')).toEqual([]);
  });

  it.each([
    ['foreground', '500'],
    ['reconnection', 'offline'],
  ])('is resubmitted on %s', async (trigger, initialMode) => {
    const phone = await createReadyPhone();
    await phone.runTask(({ db }) => insertPendingReceipt(db, RECEIPT));
    setApiMode(phone, initialMode);
    await renderApp(phone);

    await simulate(() => setApiMode(phone, 'fixed'));
    if (trigger === 'foreground') await simulate(() => phone.device.lifecycle.setForeground(true));

    expect(await isPremium(phone)).toBe(true);
  });

  it.each([
    [422, 0],
    [403, 1],
    [429, 1],
    [503, 1],
  ])('after status %i, leaves %i receipts pending', async (status, pendingCount) => {
    const phone = await createReadyPhone();
    await phone.runTask(({ db }) => insertPendingReceipt(db, RECEIPT));
    replaceAdapter(phone, (config) => Promise.reject(createStatusError(config, status)));

    await renderApp(phone);

    expect(phone.query('select * from pending_receipts')).toHaveLength(pendingCount);
  });
});
