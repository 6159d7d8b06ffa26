import { chromium, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request, which would otherwise count against a test's timeout. */
export default async function buildBundle({ projects: [{ use }] }: FullConfig) {
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage();
  await page.goto(use.baseURL!, { timeout: BUILD_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Next' }).waitFor({ timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
