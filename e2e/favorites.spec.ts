import { expect } from '@playwright/test';

import { test } from './preview.ts';
import { openTurbine, swipeLeft } from './user.ts';

test('a swipe removes a favorite', async ({ page, preview }) => {
  await preview.open();
  await openTurbine(page, 'haselhorst wea 7');
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Favorites' }).click();

  await swipeLeft(page.getByText(/^Hub gust/));

  await expect(page.getByText('Star a turbine to keep it here.')).toBeVisible();
});
