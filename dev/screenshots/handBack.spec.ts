import type { Page } from '@playwright/test';

import { offerToRestore } from './crew.ts';
import { handBackFiles, REPAIR } from './handBackFiles.ts';
import { test, type Tour } from './tour.ts';

async function startWith(tour: Tour, page: Page, handOver: Buffer): Promise<void> {
  const { backup, common, settings, tabs } = tour.texts;

  await tour.start({ entitlement: 'active' });
  await tour.tap(tabs.Jobs, 'tab');
  await tour.tap(settings.title);
  await offerToRestore(tour, page, handOver);
  await page.getByRole('button', { name: backup.confirm, exact: true }).click();
  await tour.tap(common.done);
}

test('a hand-back that differs', async ({ tour, page }) => {
  const { findingFields, sheetLists } = tour.texts.restore;
  const card = (name: string) => page.getByRole('radiogroup', { name });
  const { first, corrected } = await handBackFiles();
  await startWith(tour, page, first);

  await offerToRestore(tour, page, corrected);
  await tour.screenshotFrom(card(findingFields.severity), 'hand-back-findings');
  await tour.screenshotFrom(card(sheetLists.times), 'hand-back-times');
  await tour.screenshotFrom(card(sheetLists.parts), 'hand-back-parts-and-bolts');
});

test('a job with doubts, at a former turbine', async ({ tour, page }) => {
  const { bolts, hours, turbineLog } = tour.texts;
  await startWith(tour, page, (await handBackFiles()).first);
  await tour.back();

  await tour.tap(hours.title);
  await tour.screenshotFrom(tour.text(hours.toCheck), 'hours-overlap');
  await tour.back();

  await tour.tap(REPAIR.title);
  await tour.tap(bolts.title);
  await tour.screenshot('bolts-expired');
  await tour.tap('Turmflansch 2');
  await tour.screenshotFrom(tour.text(bolts.torque), 'bolt-entry-expired');
  await tour.back();
  await tour.back();

  await page.getByRole('link').first().click();
  await tour.screenshot('former-turbine');
  await tour.screenshotFrom(
    page.getByRole('heading', { name: turbineLog.title }),
    'former-turbine-log',
  );
});
