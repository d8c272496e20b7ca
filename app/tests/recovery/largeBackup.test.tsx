import { screen } from '@testing-library/react-native';

import { everythingIn } from '../fixtures/backup';
import { aPhone, openApp, type TestPhone } from '../phone/TestPhone';
import { tap } from '../phone/user';
import { storeWork } from '../phone/work';

/** The two jobs report 3 GB each and a zip holds 4 GB, so the backup needs two parts. */
async function makeFirstPart(): Promise<TestPhone> {
  const phone = await aPhone();
  await storeWork(phone, { job: { id: 'spring' }, photos: [{}] });
  await storeWork(phone, { job: { id: 'summer' }, photos: [{}] });
  phone.files.sizeOf = () => 3_000_000_000;
  await phone.openApp();
  await tap('Settings');
  await tap(/^Make a backup/);
  await tap('Yes, it is saved');

  return phone;
}

function lastSharedZip({ files, sharing }: TestPhone): Buffer {
  return files.read(sharing.shared.at(-1) ?? '');
}

async function restoreOnNewPhone(zips: Buffer[]): Promise<TestPhone> {
  await screen.unmount();
  const phone = await openApp();
  await tap('Settings');
  await tap(/^Restore a backup/);

  for (const zip of zips) {
    phone.files.toPick = zip;
    await tap('Choose a file');
    await tap('Restore');
  }

  return phone;
}

const workOn = ({ databases: { workDb }, files }: TestPhone) => everythingIn({ workDb, files });

test('work that is too much for one zip is shared in numbered parts', async () => {
  const phone = await makeFirstPart();

  await tap(/^Make part 2 of 2/);

  expect(phone.sharing.shared).toEqual([
    expect.stringContaining('2027-01-07_1-of-2.zip'),
    expect.stringContaining('2027-01-07_2-of-2.zip'),
  ]);
});

test('a first part alone does not count as a backup', async () => {
  const phone = await makeFirstPart();

  await phone.restartApp();
  await tap('Settings');

  expect(screen.getByText('None made on this phone yet')).toBeVisible();
});

test('a part that was not saved is made again, without the others', async () => {
  const { sharing } = await makeFirstPart();
  await tap(/^Make part 2 of 2/);

  await tap('Not saved');
  await tap(/^Make part 2 of 2/);

  expect(sharing.shared[2]).toContain('2-of-2.zip');
});

test('the parts bring all work to a new phone, in any order', async () => {
  const oldPhone = await makeFirstPart();
  const first = lastSharedZip(oldPhone);
  await tap(/^Make part 2 of 2/);

  const newPhone = await restoreOnNewPhone([lastSharedZip(oldPhone), first]);

  expect(await workOn(newPhone)).toEqual(await workOn(oldPhone));
});

test('the restore is done once all parts are in', async () => {
  const oldPhone = await makeFirstPart();
  const first = lastSharedZip(oldPhone);
  await tap(/^Make part 2 of 2/);

  await restoreOnNewPhone([first, lastSharedZip(oldPhone)]);

  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('a restored part does not pass for the whole', async () => {
  await restoreOnNewPhone([lastSharedZip(await makeFirstPart())]);

  expect(screen.getByText('Part 1 of 2 is restored')).toBeVisible();
});

test('parts of two different backups do not make a whole', async () => {
  const oldPhone = await makeFirstPart();
  const first = lastSharedZip(oldPhone);
  await storeWork(oldPhone, { job: { id: 'winter' } });
  await oldPhone.restartApp();
  await tap('Settings');
  await tap(/^Save to a folder/);
  await tap(/^Make part 2 of 2/);

  await restoreOnNewPhone([first, lastSharedZip(oldPhone)]);

  expect(screen.getAllByText(/^Part \d of 2 is still missing/)).toHaveLength(2);
});

test('the missing part is still known after a restart', async () => {
  const phone = await restoreOnNewPhone([lastSharedZip(await makeFirstPart())]);

  await phone.restartApp();
  await tap('Settings');
  await tap(/^Restore a backup/);

  expect(screen.getByText('Part 2 of 2 is still missing.')).toBeVisible();
});

test('an intact last part does not make up for a damaged first one', async () => {
  const oldPhone = await makeFirstPart();
  const first = lastSharedZip(oldPhone);
  first.write('J', first.indexOf('jpeg'));
  await tap(/^Make part 2 of 2/);

  await restoreOnNewPhone([first, lastSharedZip(oldPhone)]);

  expect(screen.getByText('Part 1 of 2 is still missing.')).toBeVisible();
});
