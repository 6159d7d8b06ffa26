import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';

test('a new user earns minutes, spends them, and sees the block return', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launch();
  await app.onboard();
  await app.press(/^Pick a template/);
  await app.press('Add: Desk reset');
  await app.press('View');
  await app.completeMinuteMission('Look far away');
  await expect(app.getControl('2 minutes in the bank', 'img')).toBeVisible();

  await app.press('Unlock now');
  await app.simulate('Open a blocked app');
  await expect(app.getText('Clips is open')).toBeVisible();
  await app.press('Use for 1 minute');
  await app.press('Use for 1 minute');

  await expect(app.getControl('Shield', 'dialog')).toContainText('Your time bank is empty.');
  await app.press('Close');
  await expect(app.getControl('0 minutes in the bank', 'img')).toBeVisible();
  await expect(app.getText('Locked · 2 apps')).toBeVisible();
  await app.press('Device simulator');
  await expect(page.getByText('Time bank empty. Earn more minutes.')).toHaveCount(1);
});

test('a spend session survives a reload', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launch();
  await app.onboard();
  await app.openTab('Missions');
  await app.submitMission('Stretch');
  await app.completeMinuteMission('Stretch');
  await app.press('Unlock now');
  await app.simulate('Use a blocked app for 1 minute');
  await expect(app.getText('Spending · 1 min used')).toBeVisible();

  await page.reload();

  await expect(app.getControl('4 minutes left', 'img')).toBeVisible();
});
