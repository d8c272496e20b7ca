import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from './tour.ts';

const BACKUP = path.join(import.meta.dirname, '../../app/tests/fixtures/backupFormat1.zip');

test('a damaged backup', async ({ tour, page }) => {
  const { backup, backupFiles, settings, tabs } = tour.texts;
  const buffer = await readFile(BACKUP);
  // The photo's name is changed in the zip's directory, so that the photo is not found.
  buffer.write('x', buffer.lastIndexOf('first.jpg'));
  await page.clock.setSystemTime('2027-03-01');
  await tour.start();

  await tour.tap(tabs.Jobs, 'tab');
  await tour.tap(settings.title);
  await tour.tap(backup.restore);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tour.tap(backup.choose)]);
  await chooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  await tour.screenshot('damaged-backup-offer');
  await page.getByRole('button', { name: backup.confirm, exact: true }).click();
  await tour.screenshot('damaged-backup-restored');

  await tour.back();
  await tour.tap(backup.make);
  await tour.screenshotFrom(tour.text(backupFiles.wasSaved), 'damaged-backup-settings');
  await tour.back();
  await tour.screenshot('damaged-backup-reminder');
});
