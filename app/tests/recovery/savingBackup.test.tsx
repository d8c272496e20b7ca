import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { saveWrench } from '../../src/storage/work/wrenches';
import { aWrench } from '../fixtures/wrench';
import type { TestPhone } from '../phone/TestPhone';
import { tap, waitMinutes } from '../phone/user';
import { aPhoneWithJob } from '../phone/work';

const NO_BACKUP = 'None made on this phone yet';
const REMINDER = /^Time for a backup/;

let phone: TestPhone;

beforeEach(async () => {
  phone = await aPhoneWithJob({ photos: [{}, { caption: 'Bolt 14' }] });
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');
});

describe('a shared backup', () => {
  test('counts once the user says that it was saved, also after a restart', async () => {
    await tap(/^Make a backup/);
    await tap('Yes, it is saved');

    await phone.restartApp();
    await tap('Settings');

    expect(screen.getByText(/^Last made Thu, 7 Jan 2027/)).toBeVisible();
  });

  test('does not count without an answer', async () => {
    await tap(/^Make a backup/);

    expect(screen.getByText(NO_BACKUP)).toBeVisible();
  });

  test('does not count when the user says that it was not saved', async () => {
    await tap(/^Make a backup/);
    await tap('Not saved');

    expect(screen.getByText(NO_BACKUP)).toBeVisible();
  });

  test('cannot be confirmed when sharing fails', async () => {
    phone.sharing.share = () => Promise.reject(new Error('No app'));

    await tap(/^Make a backup/);

    expect(screen.queryByText('Was the backup saved?')).toBeNull();
  });
});

describe('a backup to a folder', () => {
  test('arrives there', async () => {
    await tap(/^Save to a folder/);

    expect(phone.files.folder?.flatMap((zip) => Object.keys(unzipSync(zip)))).toContain(
      'manifest.json',
    );
  });

  test('counts without a question', async () => {
    await tap(/^Save to a folder/);

    expect(screen.getByText(/^Last made/)).toBeVisible();
  });

  test('does not count when the picker is closed', async () => {
    phone.files.folder = null;

    await tap(/^Save to a folder/);

    expect(screen.getByText(NO_BACKUP)).toBeVisible();
  });

  test('is reported as not made when its check fails', async () => {
    const saveCopy = () => Promise.reject(new Error('The copy differs from the original.'));
    phone.files.pickFolder = () => Promise.resolve({ saveCopy });

    await tap(/^Save to a folder/);

    expect(phone.dialogs.shown).toEqual([expect.stringContaining('did not arrive whole')]);
    expect(screen.getByText(NO_BACKUP)).toBeVisible();
  });
});

describe('with a photo missing on the phone', () => {
  beforeEach(async () => {
    await phone.files.remove(phone.files.uriOf(phone.files.savedPaths[1] ?? ''));
    await tap(/^Make a backup/);
  });

  test('a backup is made all the same', () => {
    expect(phone.sharing.shared).toHaveLength(1);
  });

  test('the photo is named', () => {
    expect(screen.getByText(/Photo 2 · Bolt 14 \(.*WEA 07/)).toBeVisible();
  });
});

describe('the reminder on Jobs', () => {
  const waitDays = (days: number) => waitMinutes(days * 24 * 60);

  test.each([
    ['shows for work that is eight days newer than the backup', 8, 1],
    ['does not show for work that is six days newer', 6, 0],
  ])('%s', async (_name, days, reminders) => {
    await tap(/^Save to a folder/);
    await waitDays(days);
    await saveWrench(phone.databases.workDb, aWrench());

    await tap('Back');

    expect(screen.queryAllByText(REMINDER)).toHaveLength(reminders);
  });

  test('does not show while an old backup has all the work', async () => {
    await tap(/^Save to a folder/);
    await waitDays(30);

    await tap('Back');

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('leads to a first backup, and then goes', async () => {
    await waitDays(8);
    await tap('Back');

    await tap(REMINDER);
    await tap(/^Save to a folder/);
    await tap('Back');

    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
