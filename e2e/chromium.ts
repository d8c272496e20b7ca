import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Ends the process with one line when there is no Chromium. */
export function chromiumOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

  if (!executablePath) {
    console.error('Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return { executablePath, args: ['--disable-background-networking'] };
}
