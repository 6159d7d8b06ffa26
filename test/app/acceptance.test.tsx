import { screen } from '@testing-library/react-native';

import { setDailyEarnCap } from '../../src/app/actions/settings';
import { startSpendSession } from '../../src/app/actions/spending';
import {
  createFreshPhone,
  createReadyPhone,
  finishTimedMission,
  getBalanceDisplay,
  openTab,
  passSeconds,
  press,
  renderApp,
  simulate,
  typeInto,
  waitForTemplatesOffer,
  waitMs,
} from '../support/renderApp';

it('acceptance 1: granting permission and saving two apps shields them and shows Locked with 0 min', async () => {
  const phone = await createFreshPhone();
  await renderApp(phone);

  await press('Next');
  await press('Next');
  await press('Continue');
  await press('Allow');
  await press('Choose apps');
  await press('Clips', 'checkbox');
  await press('Chatter', 'checkbox');
  await press('Done');
  await press('Save');
  await waitForTemplatesOffer();
  await press('Not now');

  expect(phone.device.blocker.state.isShieldApplied).toBe(true);
  expect(phone.device.blocker.state.selectionData).toMatch(/Clips.*Chatter/);
  expect(screen.getByText('Locked · 2 apps')).toBeOnTheScreen();
  expect(getBalanceDisplay(0)).toBeOnTheScreen();
});

it('acceptance 2: a timed mission run to the end credits its reward', async () => {
  const phone = await createReadyPhone();
  await phone.addMission({ targetSeconds: 60, rewardMinutes: 5 });
  await renderApp(phone);

  await finishTimedMission(phone);

  expect(getBalanceDisplay(5)).toBeOnTheScreen();
  expect(phone.listDeltas()).toEqual([5]);
  expect(screen.getByText('+5 min earned')).toBeOnTheScreen();
});

it('acceptance 3: Finish is disabled at 40 s of 60 s and credits nothing', async () => {
  const phone = await createReadyPhone();
  await phone.addMission({ targetSeconds: 60 });
  await renderApp(phone);
  await press('Start Plank');
  await passSeconds(phone, 40);

  await press(/^Finish/);

  expect(screen.getByRole('button', { name: /^Finish in 0:(19|20)$/ })).toBeDisabled();
  expect(phone.listDeltas()).toEqual([]);
});

it('acceptance 4: using a balance of 2 returns the shield and posts a notification', async () => {
  const phone = await createReadyPhone({ balance: 2 });
  await renderApp(phone);
  await press('Unlock now');

  await simulate(() => phone.device.spendMinutesInBlockedApp(2));

  expect(phone.device.blocker.state.isShieldApplied).toBe(true);
  expect(getBalanceDisplay(0)).toBeOnTheScreen();
  expect(phone.query('select end_reason from spend_sessions')).toEqual([{ end_reason: 'zero' }]);
  expect(phone.listNotifications()).toEqual(['Time bank empty. Earn more minutes.']);
});

it('acceptance 5: Lock again after 3 of 10 minutes keeps 7', async () => {
  const phone = await createReadyPhone({ balance: 10 });
  await phone.run(startSpendSession);
  phone.device.spendMinutesInBlockedApp(3);
  await renderApp(phone);

  await press('Lock again');

  expect(getBalanceDisplay(7)).toBeOnTheScreen();
  expect(screen.getByText('Locked · 2 apps')).toBeOnTheScreen();
});

it('acceptance 6: the daily cap reduces the credit, and the toast names it', async () => {
  const phone = await createReadyPhone({ balance: 8 });
  await phone.run((deps) => setDailyEarnCap(deps, 10));
  await phone.addMission({ rewardMinutes: 5 });
  await renderApp(phone);

  await finishTimedMission(phone);

  expect(phone.listDeltas()).toEqual([8, 2]);
  expect(screen.getByRole('alert')).toHaveTextContent(/\+2 min earned.*Daily cap reached/);
});

it('acceptance 7: earning 5 on a balance of 118 gives 120 and a cap_trim entry', async () => {
  const phone = await createReadyPhone({ balance: 118 });
  phone.device.advanceToMidnight();
  await phone.addMission({ rewardMinutes: 5 });
  await renderApp(phone);

  await finishTimedMission(phone);

  expect(getBalanceDisplay(120)).toBeOnTheScreen();
  expect(phone.query('select delta, reason from ledger_entries order by id').slice(-2)).toEqual([
    { delta: 5, reason: 'mission' },
    { delta: -3, reason: 'cap_trim' },
  ]);
});

it('acceptance 8: a free template adds missions that can be edited', async () => {
  await renderApp(await createReadyPhone());
  await openTab('Missions');

  await press('Browse templates');
  await press('Add: Desk reset');
  await press('Back');
  await press(/^Box breathing/);
  await typeInto('Name', 'Square breathing');
  await press('Save');

  expect(screen.getByText('Square breathing')).toBeOnTheScreen();
  expect(screen.getByText('Neck rolls')).toBeOnTheScreen();
});

it('acceptance 9: three movement missions complete the challenge and credit its bonus', async () => {
  const phone = await createReadyPhone();
  await phone.addMission({ name: 'March', category: 'movement', rewardMinutes: 5 });
  await renderApp(phone);
  await openTab('Challenges');
  await press('Join: 3 movement missions in 2 days');
  await openTab('Home');

  await finishTimedMission(phone, 'March');
  await finishTimedMission(phone, 'March');
  await finishTimedMission(phone, 'March');

  expect(phone.query('select status from challenge_enrollments')).toEqual([
    { status: 'completed' },
  ]);
  expect(screen.getByText('Challenge complete: +10 min bonus')).toBeOnTheScreen();
  expect(getBalanceDisplay(25)).toBeOnTheScreen();
});

it('acceptance 10: a 4th custom mission opens the Paywall and saves after a purchase', async () => {
  const phone = await createReadyPhone();
  for (const name of ['First', 'Second', 'Third']) await phone.addMission({ name });
  await renderApp(phone);
  await openTab('Missions');
  await press('Add mission');
  await typeInto('Name', 'Fourth');

  await press('Save');
  expect(screen.getByText('You’ve used your 3 free custom missions.')).toBeOnTheScreen();
  await waitMs(1000);
  await press('Buy');
  await waitMs(4000);

  expect(screen.getByRole('button', { name: 'Start Fourth' })).toBeOnTheScreen();
});

it('acceptance 11: after revocation the banner appears and a mission still credits', async () => {
  const phone = await createReadyPhone();
  await phone.addMission();
  phone.device.blocker.revokeAuthorization();
  await renderApp(phone);

  await finishTimedMission(phone);

  expect(
    screen.getByText('Screen Time access was turned off. You can still earn.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Re-authorize' })).toBeOnTheScreen();
  expect(getBalanceDisplay(5)).toBeOnTheScreen();
});

it('acceptance 12: offline, a mission runs and the chart includes it', async () => {
  const phone = await createReadyPhone();
  phone.device.api.store.setState({ mode: 'offline' });
  await phone.addMission({ rewardMinutes: 5 });
  await renderApp(phone);

  await finishTimedMission(phone);
  await openTab('Stats');

  expect(
    screen.getByRole('button', { name: 'Mon, Jan 11: 5 min earned, 0 min spent' }),
  ).toBeOnTheScreen();
});
