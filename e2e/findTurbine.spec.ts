import { expect } from '@playwright/test';

import { test } from './preview.ts';

test('a technician finds a turbine, sees its hub gust, and still has it offline after a restart', async ({
  page,
  preview,
}) => {
  await preview.open();
  await expect(page.getByRole('button', { name: /turbines, .* planned/ }).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('haselhorst wea 7');
  await page
    .getByRole('button', { name: /^WEA 0?7 .*Haselhorst/ })
    .first()
    .click();
  await expect(page.getByText(/^(Below|Near|Above) limit$/)).toBeVisible();

  await preview.open({ network: 'drop' });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('button', { name: /^WEA 0?7 .*Haselhorst/ }).click();
  await expect(page.getByText(/^Gust at hub/)).toBeVisible();
});

test('a first launch against a failing server carries on after Retry', async ({
  page,
  preview,
}) => {
  await preview.open({ network: '503' });
  await expect(page.getByText('Connect once to load turbines')).toBeVisible();

  await preview.setSwitch('network', 'normal');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'My location' })).toBeVisible();
});
