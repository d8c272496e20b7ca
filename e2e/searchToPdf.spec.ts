import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { test } from './preview.ts';
import { readPdf } from './readPdf.ts';
import { openTurbine } from './user.ts';

async function submitLmra(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start LMRA' }).click();
  await page.getByRole('radio', { name: 'Tower and nacelle' }).click();
  await page.getByRole('textbox', { name: 'Name 1' }).fill('Jana Brandt');
  await page.getByRole('textbox', { name: 'Name 2' }).fill('Murat Yilmaz');
  for (const yes of await page.getByRole('radio', { name: 'Yes' }).all()) await yes.click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Submit and lock' }).click();
  await page.getByText(/^Locked/).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function photograph(page: Page, number: number, caption: string): Promise<void> {
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: `Photo ${number}` }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('a crew goes from the search to a shared PDF', async ({ page, preview }) => {
  await preview.open({ entitlement: 'trial', weather: 'calm' });
  await openTurbine(page, 'WEA 07');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Flange bolt check');
  await page.getByRole('button', { name: 'Create job' }).click();
  await submitLmra(page);
  await photograph(page, 1, 'Tower door');
  await photograph(page, 2, 'Second flange');
  await photograph(page, 3, 'Bolt 41');

  await page.getByRole('button', { name: 'Create PDF' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const pages = await readPdf(await readFile(await (await download).path()));
  expect(pages.map(({ text, images }) => [text, images.length])).toEqual([
    [expect.stringMatching(/Flange bolt check.*Register number/), 0],
    [expect.stringMatching(/No reason to stop found.*Jana Brandt/), 0],
    [expect.stringMatching(/Tower door.*Second flange/), 2],
    [expect.stringMatching(/Bolt 41/), 1],
  ]);
});
