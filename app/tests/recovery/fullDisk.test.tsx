import { screen } from '@testing-library/react-native';

import { fillableSqlite } from '../../../dev/stand-ins/fillableSqlite';
import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import { openDatabase } from '../../src/storage/openDatabase';
import { findJob } from '../../src/storage/work/jobs';
import { workMigrations } from '../../src/storage/work/migrations';
import { aPhone, type TestPhone } from '../phone/TestPhone';
import { tap, type } from '../phone/user';
import { failWrites, goToJob, openJob, storeWork } from '../phone/work';

const BLAMES_STORAGE = /storage is full/;

/** SQLite can write nothing on this phone until a file has been removed. */
async function openJobOnFullDisk(): Promise<TestPhone> {
  const phone = await aPhone();
  let maxFiles = Infinity;
  const driver = fillableSqlite(openNodeSqlite(), () => phone.files.savedPaths.length >= maxFiles);
  phone.databases.workDb = await openDatabase(driver, workMigrations);
  await storeWork(phone, { job: { id: 'old' }, photos: [{}, {}] });
  maxFiles = 2;
  await phone.openApp();
  await goToJob();

  return phone;
}

test('a job can be deleted when even the database has no room', async () => {
  const phone = await openJobOnFullDisk();

  await tap('Delete job');

  expect(await findJob(phone.databases.workDb, 'old')).toBeNull();
  expect(phone.files.savedPaths).toEqual([]);
});

test('a job keeps its photos when deleting it fails for another reason', async () => {
  const phone = await openJob({ photos: [{}] });
  failWrites(phone, 'database is locked');

  await tap('Delete job');

  expect(phone.files.savedPaths).toHaveLength(1);
});

test('the PDF holds a note that is on the screen but could not be saved', async () => {
  const phone = await openJob();
  const allowWrites = failWrites(phone);
  await type('Notes', 'Bolt 14 cracked');
  allowWrites();

  await tap('Create PDF');

  const pdfs = phone.sharing.previewed.map((uri) => phone.files.read(uri).toString());
  expect(pdfs).toEqual([expect.stringContaining('Bolt 14 cracked')]);
});

describe.each([
  { message: 'database or disk is full', verb: 'blames', isBlamed: true },
  { message: 'Permission denied', verb: 'does not blame', isBlamed: false },
])('after "$message" the app $verb the storage', ({ message, isBlamed }) => {
  test('for a note', async () => {
    failWrites(await openJob(), message);

    await type('Notes', 'Lunch');

    expect(screen.getByText('That could not be saved.')).toBeVisible();
    expect(screen.queryAllByText(BLAMES_STORAGE)).toHaveLength(isBlamed ? 2 : 0);
  });

  test.each(['Camera', 'Gallery'])('for a photo from the %s', async (source) => {
    const phone = await openJob();
    phone.resizeImage.mockRejectedValue(new Error(message));

    await tap(source);

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.queryByText(BLAMES_STORAGE) !== null).toBe(isBlamed);
  });

  test('for an export', async () => {
    const phone = await openJob();
    jest.spyOn(phone.files, 'startExport').mockRejectedValue(new Error(message));
    await tap('Back');
    await tap('Settings');

    await tap(/^Export all jobs/);

    expect(screen.getByText(/The export failed/)).toBeVisible();
    expect(screen.queryByText(BLAMES_STORAGE) !== null).toBe(isBlamed);
  });

  test('for a backup', async () => {
    const phone = await openJob();
    jest.spyOn(phone.files, 'startExport').mockRejectedValue(new Error(message));
    await tap('Back');
    await tap('Settings');

    await tap(/^Make a backup/);

    expect(phone.dialogs.shown.map((text) => BLAMES_STORAGE.test(text))).toEqual([isBlamed]);
  });

  test('for a PDF', async () => {
    const phone = await openJob();
    jest.spyOn(phone.printer, 'print').mockRejectedValue(new Error(message));

    await tap('Create PDF');

    expect(phone.dialogs.shown.map((text) => BLAMES_STORAGE.test(text))).toEqual([isBlamed]);
  });
});
