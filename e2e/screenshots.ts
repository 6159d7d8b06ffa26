import { test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { SCENARIOS, SETTLE_MS } from './scenarios';

const HIDE_DEVELOPMENT_UI =
  '[aria-label="Device simulator"], .__expo_fast_refresh { display: none !important }';
const NOTCH_INSETS = { top: 47, bottom: 34 };

const VARIANTS = [
  { name: 'light', language: 'en', insets: NOTCH_INSETS, options: {} },
  { name: 'dark', language: 'en', insets: NOTCH_INSETS, options: { colorScheme: 'dark' } },
  {
    name: 'small',
    language: 'en',
    insets: { top: 20 },
    options: { viewport: { width: 320, height: 568 }, locale: 'en-US' },
  },
  { name: 'spanish', language: 'es', insets: NOTCH_INSETS, options: { locale: 'es-ES' } },
  {
    name: 'spanish-small',
    language: 'es',
    insets: { top: 20 },
    options: { viewport: { width: 320, height: 568 }, locale: 'es-ES' },
  },
] as const;

for (const variant of VARIANTS) {
  test.describe(`@${variant.name}`, () => {
    test.use(variant.options);

    for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        const app = new AppDriver(page, variant.language);
        await app.launch();

        await scenario(app, async (stateName, settleMs = SETTLE_MS) => {
          await page.waitForTimeout(settleMs);
          await page.screenshot({
            path: `screenshots/${variant.name}/${scenarioName}-${stateName}.png`,
            style: HIDE_DEVELOPMENT_UI,
          });
        });
      });
    }
  });
}
