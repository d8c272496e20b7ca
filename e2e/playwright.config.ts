import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { requireChromium } from './chromium.ts';

export default defineConfig({
  globalSetup: path.join(import.meta.dirname, 'prepare.ts'),
  outputDir: path.join(import.meta.dirname, '../test-results'),
  // The sample is small, because each test starts on a new phone, which downloads all turbines.
  metadata: { sampleCount: 1_000 },
  fullyParallel: true,
  // Two workers pay off even on two cores, since the tests of a slow server mostly wait.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    launchOptions: requireChromium(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
  },
});
