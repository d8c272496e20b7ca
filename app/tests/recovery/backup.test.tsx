import { screen } from '@testing-library/react-native';

import { aFullStore, anEmptyStore, backUp } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { openApp, type TestPhone } from '../phone/TestPhone';
import { tap, type, waitMinutes } from '../phone/user';
import { aPhoneWithJob } from '../phone/work';

async function chooseBackup(zip: Uint8Array | null) {
  const phone = await openApp();
  await phone.setSignal('none');
  phone.files.toPick = zip;
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap(/^Restore a backup/);
  await tap('Choose a file');

  return phone;
}

async function backUpInSettings(phone: TestPhone): Promise<Buffer> {
  await tap(/^Make a backup/);

  return phone.files.read(phone.sharing.shared[0] ?? '');
}

test('a free user without a signal gets a backup in the share sheet', async () => {
  const phone = await openApp();
  await phone.setSignal('none');
  await tap('Settings');

  await tap(/^Make a backup/);

  expect(phone.sharing.shared).toEqual([expect.stringContaining('Turmlog-Backup_2027-01-07.zip')]);
});

test('a restore says what it will add before it adds anything', async () => {
  const phone = await chooseBackup(await backUp(await aFullStore()));

  expect(screen.getByLabelText('Photos · 2')).toBeVisible();
  expect(phone.files.savedPaths).toEqual([]);
});

test('a restored job is in the list at once', async () => {
  await chooseBackup(await backUp(await aFullStore()));

  await tap('Restore');
  await tap('Done');
  await tap('Back');

  expect(screen.getByText(aJob().title)).toBeVisible();
});

describe('a subscriber’s backup on another phone', () => {
  beforeEach(async () => {
    const oldPhone = await aPhoneWithJob();
    await oldPhone.openApp();
    await tap('Settings');
    await type('Wind limit', '10');
    const zip = await backUpInSettings(oldPhone);
    await screen.unmount();

    await chooseBackup(zip);
    await tap('Restore');
    await tap('Done');
  });

  test('brings the settings', () => {
    expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('10');
  });

  test('does not bring the subscription', async () => {
    await tap(/^Export all/);

    expect(screen.getByRole('button', { name: 'Start free month' })).toBeVisible();
  });
});

test('a backup with nothing new offers no restore', async () => {
  await chooseBackup(await backUp(await anEmptyStore()));

  expect(screen.getByText('This phone already has all of it')).toBeVisible();
});

test('a file that is cut off is refused with its cause', async () => {
  await chooseBackup((await backUp(await aFullStore())).subarray(0, 500));

  expect(screen.getByText(/^The file is cut off or damaged/)).toBeVisible();
});

test('closing the file picker is no error', async () => {
  await chooseBackup(null);

  expect(screen.getByText('Bring your work onto this phone')).toBeVisible();
});

describe('a slow restore', () => {
  beforeEach(async () => {
    const { files } = await chooseBackup(await backUp(await aFullStore()));
    files.write = () => new Promise((resolve) => setTimeout(resolve, 40_000));
    await tap('Restore');
    await waitMinutes(1);
  });

  test('shows its progress', () => {
    expect(screen.getByRole('progressbar', { name: '1 of 4 files' })).toBeVisible();
  });

  test('is on offer again after Cancel', async () => {
    await tap('Cancel');
    await waitMinutes(1);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});

test('a backup that the file picker cannot open is reported', async () => {
  const phone = await openApp();
  phone.files.pick = () => Promise.reject(new Error('Failed to read the selected document'));
  await tap('Settings');
  await tap(/^Restore a backup/);

  await tap('Choose a file');

  expect(await screen.findByText(/The file could not be opened/)).toBeVisible();
});
