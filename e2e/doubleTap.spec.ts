import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';

const TAP_INTERVAL_MS = 120;
const SETTLE_MS = 1000;

let app: AppDriver;

/** Taps one position twice, whatever is there the second time. */
async function doubleTap(name: string) {
  const control = app.getControl(name);
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await app.page.waitForTimeout(TAP_INTERVAL_MS);
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await app.page.waitForTimeout(SETTLE_MS);
}

test.beforeEach(async ({ page }) => {
  app = new AppDriver(page);
  await app.launch();
  await app.onboard();
  await app.openTab('Missions');
  await app.submitMission('Stretch');
});

test('a double tap on Unlock stays unlocked', async () => {
  await app.completeMinuteMission('Stretch');

  await doubleTap('Unlock now');

  await expect(app.getControl('Lock again')).toBeVisible();
});

test('a double tap on Finish ends on Home', async () => {
  await app.startMission('Stretch');
  await app.simulate('Advance clock 1 minute');

  await doubleTap('Finish');

  await expect(app.getControl('Home', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on a confirmation confirms', async () => {
  await app.press(/^Stretch/);
  await app.press('Delete');

  await doubleTap('Delete mission');

  await expect(app.getText('No missions yet.')).toBeVisible();
});
