import type { Page } from '@playwright/test';

/** Opens the app with the preview's switches set like this. */
export async function openPreview(
  page: Page,
  switches: Record<string, string> = {},
): Promise<void> {
  await page.goto(`${process.env.PREVIEW_URL ?? ''}&${new URLSearchParams(switches)}`);
}

/** In a window of a phone's size the switches are hidden, hence the force. */
export async function setSwitch(page: Page, name: string, value: string): Promise<void> {
  await page.locator(`select[name=${name}]`).selectOption(value, { force: true });
}
