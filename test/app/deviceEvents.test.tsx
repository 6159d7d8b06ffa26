import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { BackHandler, Linking, Platform } from 'react-native';
import { create as mockCreateStore } from 'zustand';

import { MISSIONS_URL } from '../../src/app/lib/deepLinks';
import {
  createFreshPhone,
  createReadyPhone,
  openTab,
  press,
  renderApp,
  simulate,
  typeInto,
} from '../support/renderApp';

const mockUseCalendar = mockCreateStore(() => ({
  timeZone: 'America/New_York',
  uses24hourClock: true,
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [mockUseCalendar()],
}));

async function renderDraft() {
  const phone = await createReadyPhone();
  await renderApp(phone);
  await openTab('Missions');
  await press('Add mission');
  await typeInto('Name', 'Lunges');
  return phone;
}

const travel = () => simulate(() => mockUseCalendar.setState({ timeZone: 'Asia/Tokyo' }));

beforeEach(() => {
  jest.clearAllMocks();
  mockUseCalendar.setState(mockUseCalendar.getInitialState());
});

describe('a time zone change', () => {
  it('reloads the app', async () => {
    await renderApp(await createReadyPhone());

    await travel();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('waits until a draft is saved', async () => {
    await renderDraft();
    await travel();
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await press('Save');

    expect(reloadAppAsync).toHaveBeenCalled();
  });
});

describe('a deep link', () => {
  it('selects its tab at launch', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(MISSIONS_URL);

    await renderApp(await createReadyPhone());

    expect(screen.getByRole('button', { name: 'Missions' })).toBeSelected();
  });

  it('does not interrupt a draft', async () => {
    const phone = await renderDraft();

    await simulate(() => phone.device.notifier.openUrl(MISSIONS_URL));

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lunges');
  });
});

it('shows the previous onboarding card on the Android back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(await createFreshPhone());
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Next');
  const [, handleBackPress] = addEventListener.mock.lastCall!;

  await simulate(handleBackPress);
  platform.restore();

  expect(screen.getByRole('img', { name: 'Step 1 of 3' })).toBeOnTheScreen();
});
