import type { Page } from '@playwright/test';

import type { Tour } from './tour.ts';

export async function createJob(
  tour: Tour,
  page: Page,
  title: string,
  screenshotName?: string,
): Promise<void> {
  const { texts } = tour;

  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.tap(texts.jobs.new);
  await page.getByRole('searchbox').fill('WEA 07 Windpark');
  await page.getByRole('button', { name: /[kM]W/ }).first().waitFor();
  if (screenshotName) await tour.screenshot(`${screenshotName}-turbine`);
  await tour.tap(/[kM]W/);
  await tour.fill(texts.jobForm.title, title);
  await tour.fill(texts.jobForm.customer, 'Beispiel Energie GmbH');
  await tour.fill(texts.jobForm.orderNumber, 'A-2027-0142');
  if (screenshotName)
    await tour.screenshotFrom(
      page.getByRole('button', { name: texts.jobForm.changeTurbine }),
      screenshotName,
    );
  await tour.tap(texts.jobForm.create);
  await tour.text(texts.lmra.noneHint).waitFor();
}

export async function startLmra(tour: Tour, activity: string): Promise<void> {
  await tour.tap(tour.texts.lmra.start);
  await tour.tap(activity, 'radio');
  await tour.fill('Name 1', 'Jana Brandt');
  await tour.fill('Name 2', 'Murat Yilmaz');
}

export async function answerYes(tour: Tour, page: Page, count: number): Promise<void> {
  const yes = page.getByRole('radio', { name: tour.texts.answers.yes, exact: true });

  for (let index = 0; index < count; index++) await yes.nth(index).click();
}

/** Opens a zip with Restore, from Settings. */
export async function offerToRestore(tour: Tour, page: Page, buffer: Buffer): Promise<void> {
  const { backup } = tour.texts;

  await tour.tap(backup.restore);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tour.tap(backup.choose)]);
  await chooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
