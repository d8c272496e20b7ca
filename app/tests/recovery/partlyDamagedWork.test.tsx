import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { aFullStore, backUp } from '../fixtures/backup';
import { aDiskPhone, removeDiskPhones, type DiskPhone } from '../phone/DiskPhone';
import { tap } from '../phone/user';

async function openWithDamagedLmras(phone: DiskPhone): Promise<void> {
  await phone.runSql('work.db', 'PRAGMA wal_checkpoint(TRUNCATE)');
  await phone.damageTable('work.db', 'lmras');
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

afterEach(removeDiskPhones);

test('work with a damaged table can be shared', async () => {
  const phone = await aDiskPhone();
  await openWithDamagedLmras(phone);

  await tap('Rescue your work');
  await tap('Share the database files');

  expect(phone.sharing.shared).toEqual([expect.stringContaining('Turmlog-Database.zip')]);
});

test('work with a damaged table can be set aside for a backup', async () => {
  const phone = await aDiskPhone();
  await openWithDamagedLmras(phone);

  await tap('Rescue your work');
  await tap('Set aside and restore');
  await restoreFrom(phone, await backUp(await aFullStore()));

  expect(screen.getByText(/^Your work is restored/)).toBeVisible();
});

test('a screen that cannot read damaged work points to the way out', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('work.db', 'PRAGMA wal_checkpoint(TRUNCATE)');
  await phone.damageTable('work.db', 'openFindings');
  await phone.openApp();
  await tap('Jobs', 'tab');

  await tap('Findings');

  expect(screen.getByText(/In Settings, tap “Rescue your work”/)).toBeVisible();
});

async function openSettingsWithDamagedWrench(): Promise<DiskPhone> {
  const phone = await aDiskPhone();
  await phone.runSql(
    'work.db',
    "INSERT INTO wrenches (id, name, pressureUnit, torqueUnit, chart, updatedAt) VALUES ('a', 'HS 3', 'bar', 'Nm', '[x', '')",
  );
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');

  return phone;
}

test('a backup names the damaged record that it leaves out', async () => {
  await openSettingsWithDamagedWrench();

  await tap(/^Make a backup/);

  expect(screen.getByText('Damaged records are not in this backup')).toBeVisible();
  expect(screen.getByText(/wrenches: 1/i)).toBeVisible();
});

test('a restore that meets a damaged record on the phone points to the way out', async () => {
  const phone = await openSettingsWithDamagedWrench();
  phone.files.toPick = await backUp(await aFullStore());

  await tap(/^Restore a backup/);
  await tap('Choose a file');
  expect(screen.getByText(/^The database on this phone is damaged/)).toBeVisible();

  await tap('Back');
  expect(screen.getByText('Some of your work is damaged')).toBeVisible();
});

test('parts that were restored into work that is now set aside count as missing', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('work.db', 'PRAGMA foreign_keys = ON; DELETE FROM jobs');
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap(/^Restore a backup/);
  await restoreFrom(phone, await aPartOfTwo(2));
  await screen.unmount();
  await openWithDamagedLmras(phone);
  await tap('Rescue your work');
  await tap('Set aside and restore');

  await restoreFrom(phone, await aPartOfTwo(1));

  expect(screen.queryByText(/^Your work is restored/)).toBeNull();
  expect(screen.getByText(/Part 2 of 2 is still missing/)).toBeVisible();
});
