import { expect } from '@playwright/test';

import { test } from './preview.ts';
import { doubleTap, openTurbine } from './user.ts';

test('a double tap on Submit starts no new LMRA', async ({ page, preview }) => {
  await preview.open({ entitlement: 'trial', weather: 'calm' });
  await openTurbine(page, 'WEA 07');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Flange bolt check');
  await page.getByRole('button', { name: 'Create job' }).click();
  await page.getByRole('button', { name: 'Start LMRA' }).click();
  await page.getByRole('radio', { name: 'Tower and nacelle' }).click();
  await page.getByRole('textbox', { name: 'Name 1' }).fill('Jana Brandt');
  await page.getByRole('radio', { name: 'No', exact: true }).first().click();
  await page.getByRole('checkbox').click();

  await doubleTap(page.getByRole('button', { name: 'Submit and lock' }), page.getByText(/^Locked/));

  await page.getByRole('button', { name: 'New LMRA' }).click({ trial: true });
  await expect(page.getByText('Do not start work.').filter({ visible: true })).toBeInViewport();
});
