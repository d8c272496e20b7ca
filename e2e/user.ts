import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_MILLIS, DOUBLE_TAP_RADIUS_PT } from '../app/src/rules/doubleTap.ts';

/**
 * Playwright clicks so fast that the app would take two clicks on one spot for a double tap.
 * So each click of the mouse covers its spot for that long, and Playwright waits for a covered target.
 */
export async function avoidDoubleTaps(page: Page): Promise<void> {
  await page.addInitScript(
    ({ millis, radius }) => {
      function coverSpot({ pointerType, clientX, clientY }: PointerEvent): void {
        if (pointerType !== 'mouse') return;

        const cover = document.body.appendChild(document.createElement('div'));
        cover.style.cssText = `position: fixed; left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px`;
        setTimeout(() => cover.remove(), millis);
      }

      document.addEventListener('click', coverSpot, { capture: true });
    },
    { millis: DOUBLE_TAP_MILLIS, radius: DOUBLE_TAP_RADIUS_PT },
  );
}

/** A finger taps the element's left half twice. The second tap hits what is there once `shown` is. */
export async function doubleTap(element: Locator, shown: Locator): Promise<void> {
  await element.click({ trial: true });
  const devTools = await element.page().context().newCDPSession(element.page());
  const spot = await element.evaluate((found) => {
    const { x, y, width, height } = found.getBoundingClientRect();
    return { x: x + width / 4, y: y + height / 2 };
  });
  const startSeconds = Date.now() / 1000;

  // Each touch carries its own time, so that a slow machine cannot pull the two apart.
  async function tapAt(timestamp: number): Promise<void> {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [spot],
      timestamp,
    });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }

  await tapAt(startSeconds);
  await shown.waitFor();
  await tapAt(startSeconds + 0.2);
}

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

/** Swipes with a finger, since a browser ends the drag of a mouse with a click. */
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
