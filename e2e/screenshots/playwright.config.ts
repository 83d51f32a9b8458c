import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results/screenshots',
  use: { locale: process.env.SCREENSHOT_LOCALE ?? 'en-US' },
  timeout: 900_000,
});
