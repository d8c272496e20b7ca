import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 10;

/** Puts a finger on the start of each stroke, moves all of them at once, and lifts them. */
export async function dragFingers(
  page: Page,
  strokes: { from: Point; by: Point }[],
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  for (let step = 0; step <= STEP_COUNT; step++) {
    const share = step / STEP_COUNT;

    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ from, by }, id) => ({
        id,
        x: from.x + by.x * share,
        y: from.y + by.y * share,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function spreadFingers(page: Page, { x, y }: Point): Promise<void> {
  return dragFingers(page, [
    { from: { x: x - 20, y }, by: { x: -70, y: 0 } },
    { from: { x: x + 20, y }, by: { x: 70, y: 0 } },
  ]);
}
