import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { SCENARIOS, SETTLE_MS } from './scenarios';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no serious accessibility violation`, async ({ page }) => {
        const app = new AppDriver(page);
        await app.launch();

        await scenario(app, async (stateName, settleMs = SETTLE_MS) => {
          await page.waitForTimeout(settleMs);
          const { violations } = await new AxeBuilder({ page }).analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
          expect.soft(serious, stateName).toEqual([]);
        });
      });
    }
  });
}
