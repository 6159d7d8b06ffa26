const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

// These differ from the ports of `npm run dev`, so that tests never touch development data.
const APP_PORT = 8181;
const API_PORT = 8100;

function getTestDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = '/upfront_e2e';
  return url.href;
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/buildBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `npm start --workspace dev -- --port ${APP_PORT}`,
      port: APP_PORT,
      env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(API_PORT) },
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: 'npm run dev:server',
      url: `http://localhost:${API_PORT}/health`,
      env: { PORT: String(API_PORT), DATABASE_URL: getTestDatabaseUrl() },
      reuseExistingServer: !process.env.CI,
      stderr: 'ignore',
      stdout: 'pipe',
    },
  ],
});
