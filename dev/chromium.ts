import { chromium, type Browser, type LaunchOptions, type Page } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Even a headless window loads the address bar's popups, which takes a second for each page.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the features that would use the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export function chromiumOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH.');

  return {
    executablePath,
    args: ['--disable-background-networking', `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}

/** The page can neither run a script nor reach the network. */
export function openPrintPage(browser: Browser): Promise<Page> {
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/** Prints as Android's web view does. */
export async function printIn(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html, { timeout: 0 });

  return page.pdf({ format: 'A4' });
}

export async function printWithChromium(html: string): Promise<Buffer> {
  const browser = await chromium.launch(chromiumOptions());

  try {
    return await printIn(await openPrintPage(browser), html);
  } finally {
    await browser.close();
  }
}
