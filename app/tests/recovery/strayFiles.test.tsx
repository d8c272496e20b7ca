import { screen } from '@testing-library/react-native';

import type { TestPhone } from '../phone/TestPhone';
import { tap, tapFirst } from '../phone/user';
import { aPhoneWithJob, openJob } from '../phone/work';

const STRAYS = ['reports/lost.pdf', 'photos/lost.jpg', 'held/lost-job__1.jpg'];

/** The phone also holds a job with one photo. */
async function openSettingsWith(strays: string[]): Promise<TestPhone> {
  const phone = await aPhoneWithJob({ photos: [{ id: 'of-job' }] });
  for (const path of strays)
    await phone.files.moveToDocuments(phone.files.writeTemporary('content'), path);
  await phone.openApp();
  await tap('Settings');

  return phone;
}

async function openStrayFiles(strays = STRAYS): Promise<TestPhone> {
  const phone = await openSettingsWith(strays);
  await tap(/^Files without a job/);

  return phone;
}

test('starting the app removes no photo or PDF that lost its row', async () => {
  const phone = await openSettingsWith(STRAYS);

  expect(phone.files.savedPaths).toEqual(['photos/of-job.jpg', ...STRAYS]);
  expect(screen.getByText('3 photos or PDFs')).toBeVisible();
});

test('Settings has no such row while every file belongs to a job', async () => {
  await openSettingsWith([]);

  expect(screen.queryByText('Files without a job')).toBeNull();
});

test.each(STRAYS)('%s can be shared', async (path) => {
  const phone = await openStrayFiles([path]);

  await tap('Share');

  expect(phone.sharing.shared).toEqual([phone.files.uriOf(path)]);
});

test('discarding one file leaves the others', async () => {
  const phone = await openStrayFiles();

  await tapFirst('Discard');

  expect(phone.files.savedPaths).toEqual(['photos/of-job.jpg', ...STRAYS.slice(1)]);
});

test('discarding all spares the photos of jobs', async () => {
  const phone = await openStrayFiles();

  await tap('Discard all');

  expect(phone.files.savedPaths).toEqual(['photos/of-job.jpg']);
  expect(screen.getByText('Nothing is left over')).toBeVisible();
});

test('nothing is discarded without a yes', async () => {
  const phone = await openStrayFiles();
  phone.dialogs.userConfirms = false;

  await tap('Discard all');

  expect(phone.files.savedPaths).toEqual(['photos/of-job.jpg', ...STRAYS]);
});

test('a new PDF does not overwrite one of the same name that lost its row', async () => {
  const phone = await openJob();
  await tap('Create PDF');
  await tap('Back');
  await phone.databases.workDb.transaction((transaction) =>
    transaction.execAsync('DELETE FROM reports'),
  );

  await tap('Create PDF');

  expect(phone.files.savedPaths).toHaveLength(2);
});
