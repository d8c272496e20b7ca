import type { Locator, Page } from '@playwright/test';

/** Searches, and opens the first result. */
export async function openTurbine(page: Page, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(query);
  await page
    .getByText(/Best match|First 200 shown/)
    .first()
    .waitFor();
  await page.getByRole('button', { name: /[kM]W/ }).first().click();
}

/** With a finger, since a browser ends the drag of a mouse with a click. */
export async function swipeLeft(element: Locator): Promise<void> {
  const devTools = await element.page().context().newCDPSession(element.page());
  const y = (await element.boundingBox())?.y ?? 0;

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 280; x > 40; x -= 20) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
