import type { Page } from '@playwright/test';

import { test } from './tour.ts';

/** Draws a row of loops that get smaller, as a quick signature does. */
async function sign(page: Page, label: string): Promise<void> {
  const pad = page.getByRole('img', { name: label });
  await pad.evaluate((found) => found.scrollIntoView({ block: 'center' }));
  const box = await pad.boundingBox();
  if (!box) throw new Error('The pad is not on the screen.');

  for (let step = 0; step < 40; step++) {
    const x = 40 + 5 * step + 16 * Math.sin(step);
    const y = box.height / 2 + (45 - step) * Math.cos(step);
    await page.mouse.move(box.x + x, box.y + y);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test('finishing a job', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start({ work: 'week', entitlement: 'active' });
  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.tap(/Jahreswartung/);
  await tour.screenshot('finish-offered');

  await tour.tap(texts.finish.action);
  await tour.tap(texts.statesLeft.limited, 'radio');
  await sign(page, texts.signature.of.technician);
  await tour.screenshotFrom(tour.text(texts.jobs.stateLeft), 'finish');

  await tour.tap(texts.signature.presence.signs, 'radio');
  await sign(page, texts.signature.of.customer);
  await tour.back();
  await tour.screenshot('finish-without-name');
  await tour.tap(texts.finish.action);
  await tour.fill(texts.signature.nameOf.customer, 'Karl Petersen');
  await tour.screenshot('finish-customer');

  await tour.tap(texts.finish.withPdf);
  await tour.text(texts.pdf.asItWas).waitFor();
  await page.bringToFront();
  await tour.back();
  await tour.screenshotFrom(tour.text(texts.jobs.delete), 'finish-done');
  await tour.tap(texts.finish.summary);
  await tour.screenshotFrom(tour.text(texts.signature.of.technician), 'finish-signed');

  await tour.tap(texts.statesLeft.running, 'radio');
  await tour.screenshotFrom(tour.text(texts.signature.of.technician), 'finish-changed');
  await tour.back();
  await tour.screenshot('finish-changed-job');
});
