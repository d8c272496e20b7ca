import { expect } from '@playwright/test';

import { dragFingers } from './fingers.ts';
import { test } from './preview.ts';
import { openTurbine } from './user.ts';

// On this small phone, Finish job is longer than the screen.
test.use({ viewport: { width: 360, height: 640 } });

test('an upward stroke signs, and does not scroll the screen', async ({ page, preview }) => {
  await preview.open();
  await openTurbine(page, 'WEA 07');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Annual service');
  await page.getByRole('button', { name: 'Create job' }).click();
  await page.getByRole('button', { name: 'Finish job' }).click();
  const pad = page.getByRole('img', { name: 'Technician’s signature' });
  const box = await pad.boundingBox();
  if (!box) throw new Error('The pad is not on the screen.');

  await dragFingers(page, [{ from: { x: box.x + 100, y: box.y + 100 }, by: { x: 10, y: -90 } }]);

  await expect(pad).toHaveAccessibleName(/Signed$/);
  expect(await pad.boundingBox()).toEqual(box);
});
