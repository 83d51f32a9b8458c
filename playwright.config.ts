import { createRequire } from 'node:module';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/find-browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: createRequire(import.meta.url).resolve(
    '@repair/server/testing/lending/start-lender',
  ),
  fullyParallel: true,
  // One more than a small machine has cores, since a test often waits.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // With none found, Playwright uses the Chromium that it installed itself.
    launchOptions: {
      executablePath: findBrowser(),
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
