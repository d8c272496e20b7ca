import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { offerToRestore } from './crew.ts';
import { test } from './tour.ts';

const original = readFileSync(
  `${import.meta.dirname}/../../app/tests/fixtures/released/backup-format-1.zip`,
);

/** Returns the same backup as a colleague's phone would make it after some edits. */
function colleaguesBackup(): Buffer {
  const entries = unzipSync(original);
  const textOf = (path: string) => strFromU8(entries[path] ?? new Uint8Array());
  const checksumOf = (text: string) => createHash('sha256').update(text).digest('hex');

  const content = textOf('content.json')
    .replace('"date":"2027-01-08"', '"date":"2027-01-13"')
    .replace('Leiter in Ordnung', 'Schraube 14 gerissen')
    .replace('Rotorarretierung klemmt', 'Murat kommt erst um 10')
    .replace('Feldweg links', 'Feldweg rechts')
    .replace('"torque":3090', '"torque":3010')
    .replace('"windLimitMs":11', '"windLimitMs":14')
    .replace('"technician":"Jörg Weiß"', '"technician":"Murat Yılmaz"');
  const manifest = textOf('manifest.json').replace(
    checksumOf(textOf('content.json')),
    checksumOf(content),
  );
  const changed = { 'content.json': strToU8(content), 'manifest.json': strToU8(manifest) };

  return Buffer.from(zipSync({ ...entries, ...changed }, { level: 0 }));
}

test('a restore that asks', async ({ tour, page }) => {
  const { backup, restore, settings, tabs, common, wrenches } = tour.texts;
  const exactly = (text: string) => tour.text(new RegExp(`^${text}$`));
  await tour.start();
  await tour.tap(tabs.Tools, 'tab');
  await tour.tap(settings.title);

  await offerToRestore(tour, page, original);
  await tour.screenshot('restore-new-phone');
  await tour.tap(restore.settings.language, 'checkbox');
  await tour.screenshot('restore-new-phone-settings');
  await page.getByRole('button', { name: backup.confirm, exact: true }).click();
  await tour.screenshot('restore-new-phone-done');
  await tour.tap(common.done);

  await offerToRestore(tour, page, colleaguesBackup());
  await tour.screenshot('restore-differences');
  await tour.tap(restore.all.file);
  await tour.screenshotFrom(exactly(restore.fields.draft), 'restore-draft');
  await tour.screenshotFrom(exactly(wrenches.chart), 'restore-chart-and-settings');
});
