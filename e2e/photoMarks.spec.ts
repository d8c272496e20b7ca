import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { dragFingers, spreadFingers, type Point } from './fingers.ts';
import { test } from './preview.ts';
import { readPdf } from './readPdf.ts';
import { openTurbine } from './user.ts';

const MAGENTA = [255, 0, 255];
const AMBER = [255, 184, 31];
/** The damage is a magenta dot at these shares of the photo's width and height. */
const DAMAGE = { x: 0.68, y: 0.3 };
const SIZES = { upright: { width: 1200, height: 1600 }, wide: { width: 1600, height: 700 } };

async function openDamagePhoto(page: Page, { width, height }: typeof SIZES.wide): Promise<void> {
  const drawing = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="grey"/>
    <circle cx="${width * DAMAGE.x}" cy="${height * DAMAGE.y}" r="30" fill="magenta"/></svg>`;
  const buffer = await sharp(Buffer.from(drawing)).jpeg().toBuffer();

  await openTurbine(page, 'WEA 07');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Blade inspection');
  await page.getByRole('button', { name: 'Create job' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (await chooser).setFiles({ name: 'damage.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('img', { name: 'No marks' }).waitFor();
}

/** Returns the centre and the number of the screen's pixels that have about this colour. */
async function findOnScreen(page: Page, rgb: number[]): Promise<Point & { count: number }> {
  const screenshot = sharp(await page.screenshot()).removeAlpha();
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
  const sum = { x: 0, y: 0, count: 0 };

  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    if (rgb.some((value, channel) => Math.abs(data.readUint8(pixel * 3 + channel) - value) > 30))
      continue;

    sum.x += (pixel % info.width) + 0.5;
    sum.y += Math.floor(pixel / info.width) + 0.5;
    sum.count++;
  }

  return { x: sum.x / sum.count, y: sum.y / sum.count, count: sum.count };
}

/** Returns the centres of the damage and of the circle in the job's PDF, in points. */
async function findInPdf(page: Page): Promise<[Point, Point]> {
  await page.getByRole('button', { name: 'Create PDF' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const photoPage = (await readPdf(await readFile(await (await download).path()))).at(-1);
  const photo = photoPage?.images[0];
  const circle = photoPage?.strokes.at(-1);
  if (!photo || !circle) throw new Error('The PDF has no marked photo.');

  return [
    { x: photo.x + photo.width * DAMAGE.x, y: photo.y + photo.height * (1 - DAMAGE.y) },
    { x: circle.x + circle.width / 2, y: circle.y + circle.height / 2 },
  ];
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

for (const [name, size] of Object.entries(SIZES)) {
  test(`a circle drawn on a pinched ${name} photo is around the same spot in the PDF`, async ({
    page,
    preview,
  }) => {
    await preview.open({ entitlement: 'trial', weather: 'calm' });
    await openDamagePhoto(page, size);
    await page.getByRole('switch', { name: 'Circle' }).tap();
    const small = await findOnScreen(page, MAGENTA);

    await spreadFingers(page, small);
    const damage = await findOnScreen(page, MAGENTA);
    await dragFingers(page, [{ from: damage, by: { x: 0, y: 45 } }]);
    await page.getByRole('img', { name: '1 circle' }).waitFor();

    expect(damage.count).toBeGreaterThan(2 * small.count);
    expect(distance(await findOnScreen(page, AMBER), damage)).toBeLessThan(1.5);
    await page.getByRole('button', { name: 'Done' }).click();
    expect(distance(...(await findInPdf(page)))).toBeLessThan(1.5);
  });
}
