import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { aFullStore, backUp } from './fixtures/backup';
import { aDiskPhone, type DiskPhone } from './phone/DiskPhone';
import { tap } from './phone/user';

const NOTICE = /^Some of your work is damaged/;

async function meetDamagedPhotos(phone: DiskPhone): Promise<void> {
  await phone.runSql('work.db', 'PRAGMA wal_checkpoint(TRUNCATE)');
  await phone.damageTable('work.db', 'photos');
  await phone.openApp();
  await tap('Jobs', 'tab');
}

async function restoreFrom(phone: DiskPhone, zip: Uint8Array): Promise<void> {
  phone.files.toPick = Buffer.from(zip);
  await tap('Choose a file');
  await tap('Restore');
}

async function aPartOfTwo(number: number): Promise<Uint8Array> {
  const entries = unzipSync(await backUp(await aFullStore()));
  const manifest = strFromU8(entries['manifest.json'] ?? new Uint8Array());
  const asPart = manifest.replace('"number":1,"total":1', `"number":${number},"total":2`);

  return zipSync({ ...entries, 'manifest.json': strToU8(asPart) });
}

test('work with a damaged table can be shared', async () => {
  const phone = await aDiskPhone();
  await meetDamagedPhotos(phone);

  await tap(NOTICE);
  await tap('Share the database files');

  expect(phone.sharing.shared).toEqual([expect.stringContaining('Turmlog-Database.zip')]);
});

test('work with a damaged table can be set aside for a backup', async () => {
  const phone = await aDiskPhone();
  await meetDamagedPhotos(phone);

  await tap(NOTICE);
  await tap('Set aside and restore');
  await restoreFrom(phone, await backUp(await aFullStore()));

  expect(screen.getByText(/^Your work is restored/)).toBeVisible();
});

test('a backup that meets a damaged record leads to the way out', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('work.db', "INSERT INTO wrenches VALUES ('a', 'HS 3', 'bar', 'Nm', '[x', '')");
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');

  await tap(/^Make a backup/);

  expect(phone.dialogs.shown).toEqual([
    expect.stringContaining('database on this phone is damaged'),
  ]);
  expect(screen.getByText(NOTICE)).toBeVisible();
});

test('parts that were restored into work that is now set aside count as missing', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('work.db', 'PRAGMA foreign_keys = ON; DELETE FROM jobs');
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap('Restore a backup');
  await restoreFrom(phone, await aPartOfTwo(2));
  await screen.unmount();
  await meetDamagedPhotos(phone);
  await tap(NOTICE);
  await tap('Set aside and restore');

  await restoreFrom(phone, await aPartOfTwo(1));

  expect(screen.queryByText(/^Your work is restored/)).toBeNull();
  expect(screen.getByText(/Part 2 of 2 is still missing/)).toBeVisible();
});
