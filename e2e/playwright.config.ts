import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './chromium.ts';

export default defineConfig({
  globalSetup: path.join(import.meta.dirname, 'startServers.ts'),
  outputDir: path.join(import.meta.dirname, '../test-results'),
  // All tests share the server's fault switch.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
  },
});
