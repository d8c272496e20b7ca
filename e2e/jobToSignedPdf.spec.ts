import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { dragFingers } from './fingers.ts';
import { test } from './preview.ts';
import { readPdf } from './readPdf.ts';
import { openTurbine } from './user.ts';

/** The signature is one slanted stroke, which its slope tells from the PDF's other lines. */
const STROKE = { x: 200, y: 60 };
const MIN_PRINTED_STROKE_PT = 60;

async function addEntry(
  page: Page,
  list: RegExp,
  button: string,
  fields: Record<string, string>,
): Promise<void> {
  await page.getByRole('button', { name: list }).click();
  await page.getByRole('button', { name: button }).click();
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: button }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function sign(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Technician’s name' }).fill(name);
  const pad = page.getByRole('img', { name: 'Technician’s signature' });
  const from = await pad.evaluate((found) => {
    found.scrollIntoView({ block: 'center' });
    const { x, y } = found.getBoundingClientRect();
    return { x: x + 40, y: y + 40 };
  });

  await dragFingers(page, [{ from, by: STROKE }]);
}

test('a technician goes from a new job to a signed PDF', async ({ page, preview }) => {
  await preview.open({ entitlement: 'trial', weather: 'calm' });
  await openTurbine(page, 'WEA 07');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Annual service');
  await page.getByRole('button', { name: 'Create job' }).click();
  await addEntry(page, /^Times/, 'Add time', { 'Name 1': 'Jana Brandt', From: '730', To: '1200' });
  await addEntry(page, /^Parts/, 'Add part', { Name: 'Oil filter', Quantity: '2' });
  await addEntry(page, /^Bolt record/, 'Add joint', {
    Joint: 'Flange 2',
    Bolts: '96',
    Checked: '10',
  });

  await page.getByRole('button', { name: 'Finish job' }).click();
  await page.getByRole('radio', { name: 'Running' }).click();
  await sign(page, 'Murat Yilmaz');
  await page.getByRole('button', { name: 'Finish and create PDF' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const [report] = await readPdf(await readFile(await (await download).path()));
  expect(report?.text).toMatch(
    /Annual service.*Jana Brandt.*4:30.*2 pcs Oil filter.*Flange 2.*10 of 96.*Murat Yilmaz/,
  );
  const longStrokes = report?.strokes.filter(({ width }) => width > MIN_PRINTED_STROKE_PT);
  expect(longStrokes?.map(({ width, height }) => Math.abs(height / width))).toContainEqual(
    expect.closeTo(STROKE.y / STROKE.x, 2),
  );
});
