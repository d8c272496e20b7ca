import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { aFullStore, backUp } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { aDiskPhone, removeDiskPhones, DAMAGES, type DiskPhone } from '../phone/DiskPhone';
import { tap } from '../phone/user';

beforeEach(() => {
  // The launcher logs why the work did not open.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function openDamagedWork(damage = DAMAGES['an overwritten header']) {
  const phone = await aDiskPhone();
  const intact = phone.read('work.db');
  phone.damage('work.db', damage);
  const damaged = phone.read('work.db');
  await phone.openApp();

  return { phone, intact, damaged };
}

function hasShared({ files, sharing }: DiskPhone, bytes: Buffer): boolean {
  const entries = unzipSync(files.read(sharing.shared[0] ?? ''));

  return Object.values(entries).some((entry) => bytes.equals(entry));
}

afterEach(removeDiskPhones);

test.each(Object.entries(DAMAGES))('work with %s can be shared unchanged', async (_, damage) => {
  const { phone, damaged } = await openDamagedWork(damage);

  await tap('Share the database files');

  expect(hasShared(phone, damaged)).toBe(true);
});

test('a share that fails says so', async () => {
  const { phone } = await openDamagedWork();
  jest.spyOn(phone.sharing, 'share').mockRejectedValue(new Error('No app'));

  await tap('Share the database files');

  expect(phone.dialogs.shown).toEqual(['That did not work Nothing was deleted. Try again.']);
});

test('112 can be called although the work does not open', async () => {
  const { phone } = await openDamagedWork();

  await tap(/Call 112/);

  expect(phone.links.dial).toHaveBeenCalledWith('112');
});

test('Retry opens work that can be read again', async () => {
  const { phone, intact } = await openDamagedWork();
  phone.damage('work.db', () => intact);

  await tap('Retry');
  await tap('Jobs', 'tab');

  expect(screen.getByText(aJob().title)).toBeVisible();
});

test('setting damaged work aside leads on to a restore', async () => {
  const { phone } = await openDamagedWork();
  phone.files.toPick = await backUp(await aFullStore());

  await tap('Set aside and restore');
  await tap('Choose a file');
  await tap('Restore');
  await phone.restartApp();
  await tap('Jobs', 'tab');

  expect(screen.getByText(aJob().title)).toBeVisible();
});

test('work that was set aside can still be shared from Settings', async () => {
  const { phone, damaged } = await openDamagedWork();
  await tap('Set aside and restore');

  await tap('Back');
  await tap(/^Share the damaged database/);

  expect(hasShared(phone, damaged)).toBe(true);
});

test('setting damaged work aside removes no photo', async () => {
  const { phone } = await openDamagedWork();

  await tap('Set aside and restore');

  expect(phone.files.savedPaths).toEqual([expect.stringMatching(/^photos\//)]);
});

test('damaged work stays in place unless the user confirms', async () => {
  const { phone } = await openDamagedWork();
  phone.dialogs.userConfirms = false;

  await tap('Set aside and restore');

  expect(phone.fileNames).toEqual(['directory.db', 'work.db']);
});

test('a start on a full disk names the cause, and does not offer to set the work aside', async () => {
  const phone = await aDiskPhone();
  await phone.databaseFiles.remove('work.db');
  phone.stopGrowthOf('work.db');

  await phone.openApp();

  expect(screen.getByText(/The phone’s storage is full/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Set aside and restore' })).toBeNull();
});
