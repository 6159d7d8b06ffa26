import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';

test('acceptance 10: a 4th custom mission saves after a purchase that the server verifies', async ({
  page,
}) => {
  const app = new AppDriver(page);
  await app.launch();
  await app.onboard();
  await app.openTab('Missions');
  for (const name of ['First', 'Second', 'Third', 'Fourth']) await app.submitMission(name);
  await expect(app.getText('You’ve used your 3 free custom missions.')).toBeVisible();
  const verification = page.waitForResponse((response) => response.request().method() === 'POST');

  await app.press('Buy');

  expect(await (await verification).json()).toMatchObject({ premium: true });
  await expect(app.getControl('Start Fourth')).toBeVisible();
});

test('the server makes a subscriber premium again after a reset', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launch();
  await app.onboard();
  await app.press('Settings');
  await app.press('Upgrade');
  await app.press('Buy');
  await app.pressInSheet('Continue');

  await app.press('Reset all data');
  await app.pressInSheet('Reset everything');
  await app.passIntro();
  await app.press('Continue without blocking');
  await app.pressInSheet('Not now');
  await app.press('Settings');

  await expect(app.getText('Premium · Yearly')).toBeVisible();
});
