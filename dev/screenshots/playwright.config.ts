import { defineConfig } from '@playwright/test';

import journeys from '../../e2e/playwright.config.ts';

export default defineConfig(journeys, {
  metadata: { sampleCount: Number(process.env.TURBINES ?? 40_000) },
  use: { deviceScaleFactor: 2, actionTimeout: 20_000 },
  projects: [
    { name: 'en-light', use: { locale: 'en-GB', colorScheme: 'light' } },
    { name: 'en-dark', use: { locale: 'en-GB', colorScheme: 'dark' } },
    { name: 'de-light', use: { locale: 'de-DE', colorScheme: 'light' } },
    {
      name: 'de-dark',
      use: { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 360, height: 740 } },
    },
    // A browser has no font scale. This leaves text the room that it has at 130% on 360 dp.
    { name: 'de-large-text', use: { locale: 'de-DE', viewport: { width: 277, height: 600 } } },
  ],
});
