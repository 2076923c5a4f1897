import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only the second time is listed as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 45_000,
    locale: 'en-GB',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
