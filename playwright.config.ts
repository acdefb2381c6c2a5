/** Browser tests run against the built app in dist/, on a phone-sized Chromium in New York. */
import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

const port = Number(process.env.E2E_PORT ?? 4319);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions,
  },
  webServer: { command: `node bin/puppy-schedule-tracker.mjs --port ${port}`, port },
});
