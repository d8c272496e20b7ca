import { expect } from '@playwright/test';

import { test as base } from './preview.ts';
import { openTurbine } from './user.ts';
import { sampleTurbines } from '../dev/samples/turbines.ts';
import { buildStandIn } from '../dev/stand-in-api/buildStandIn.ts';

const test = base.extend({
  server: ({}, provide) => provide(buildStandIn(sampleTurbines(100), [])),
});

for (const fault of ['delay', '503', 'drop']) {
  test(`on "${fault}" with nothing saved, the weather is unavailable`, async ({
    page,
    preview,
  }) => {
    await preview.open();
    await page.getByRole('button', { name: 'My location' }).waitFor();
    await preview.setSwitch('network', fault);

    await openTurbine(page, 'wea');

    await expect(page.getByText('Weather unavailable')).toBeVisible();
  });

  test(`on "${fault}" the saved weather shows with its age`, async ({ page, preview }) => {
    await preview.open();
    await openTurbine(page, 'wea');
    await page.getByText(/^Gust at hub/).waitFor();

    await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);
    await preview.open({ network: fault });
    await openTurbine(page, 'wea');

    await expect(page.getByText('Saved forecast for this hour, fetched 2 h ago')).toBeVisible();
  });
}

test('with a failing server, Nearby needs a connection', async ({ page, preview }) => {
  await preview.open({ entitlement: 'active' });
  await openTurbine(page, 'wea');
  await preview.setSwitch('network', '503');

  await page.getByRole('button', { name: 'Nearby' }).click();

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('with a failing server and nothing saved, there is no news yet', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('button', { name: 'My location' }).waitFor();
  await preview.setSwitch('network', '503');

  await page.getByRole('tab', { name: 'Tools' }).click();

  await expect(page.getByText('No news yet')).toBeVisible();
});
