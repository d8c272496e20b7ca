import type { LaunchOptions } from '@playwright/test';

import { chromiumOptions } from '../dev/chromium.ts';

/** Ends the process with one line when there is no Chromium. */
export function requireChromium(): LaunchOptions {
  try {
    return chromiumOptions();
  } catch (error) {
    console.error(String(error));
    process.exit(1);
  }
}
