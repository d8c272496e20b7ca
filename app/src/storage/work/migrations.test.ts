import { addFavorite, listFavorites } from './favorites';
import { readWholeJob } from './jobs';
import { workMigrations } from './migrations';
import { insertRow } from './rows';
import { listTimeEntries } from './timeEntries';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aJob, aPhoto, aReleasedJobRow } from '../../../tests/fixtures/job';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { MORNING } from '../../../tests/fixtures/weather';
import { openDatabase } from '../openDatabase';

test('a database from before there were jobs keeps its favorites', async () => {
  const driver = openNodeSqlite();
  const favorite = { turbine: aTurbine(), addedAt: MORNING.toISOString() };
  await addFavorite(await openDatabase(driver, workMigrations.slice(0, 2)), favorite);

  const db = await openDatabase(driver, workMigrations);

  expect(await listFavorites(db)).toEqual([favorite]);
});

test('a database from before there were wrenches and backups keeps its jobs and photos', async () => {
  const driver = openNodeSqlite();
  const job = aJob();
  const { marks: _marks, ...photoRow } = aPhoto();
  await openDatabase(driver, workMigrations.slice(0, 3));
  await insertRow(driver, 'jobs', aReleasedJobRow());
  await insertRow(driver, 'photos', { ...photoRow, sequence: 1 });

  const db = await openDatabase(driver, workMigrations);

  expect(await readWholeJob(db, job.id)).toEqual({
    job,
    lmras: [],
    signatures: [],
    photos: [aPhoto()],
    sheet: { jobId: job.id, times: [], parts: [], bolts: [] },
    findings: [],
  });
});

test('rebuilding the table of sheets keeps the hours of the week', async () => {
  const driver = openNodeSqlite();
  const entry = aTimeEntry();
  const sheetRow = { jobId: aJob().id, times: JSON.stringify([entry]), parts: '[]', bolts: '[]' };
  await openDatabase(driver, workMigrations.slice(0, 18));
  await insertRow(driver, 'jobs', aReleasedJobRow());
  await insertRow(driver, 'serviceSheets', sheetRow);

  const db = await openDatabase(driver, workMigrations);

  expect(await listTimeEntries(db, entry.day, entry.day)).toMatchObject([entry]);
});
