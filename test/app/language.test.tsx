import { screen } from '@testing-library/react-native';

import { createReadyPhone, renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [
    { languageCode: 'ca', regionCode: 'ES' },
    { languageCode: 'es', regionCode: 'ES' },
  ],
}));

it('uses the first device language that it supports', async () => {
  await renderApp(await createReadyPhone({ balance: 1 }));

  expect(screen.getByRole('img', { name: '1 minuto en el banco' })).toBeOnTheScreen();
});

it('gives the shield its text in that language', async () => {
  const phone = await createReadyPhone();

  await renderApp(phone);

  expect(phone.device.blocker.state.display?.text.shieldTitle).toBe('Primero, el esfuerzo');
});
