import { addJob, deleteJob } from './jobs';
import { saveSheetEntry } from './serviceSheets';
import { listTimeEntries } from './timeEntries';
import { MemoryFiles } from '../../../../dev/stand-ins/MemoryFiles';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';
import { DamagedRecordError } from '../../rules/damage';
import type { Database } from '../../types/database';

let db: Database;

function saveEntry(jobId: string, id: string, day: string): Promise<void> {
  return saveSheetEntry(db, jobId, 'times', aTimeEntry({ id, day }));
}

async function idsOfWeek(): Promise<string[]> {
  return (await listTimeEntries(db, '2027-03-22', '2027-03-28')).map(({ id }) => id);
}

function damageTimes(jobId: string): Promise<unknown> {
  return db.transaction((transaction) =>
    transaction.runAsync(`UPDATE serviceSheets SET times = '[{' WHERE jobId = ?`, [jobId]),
  );
}

beforeEach(async () => {
  db = (await openEmptyDatabases()).workDb;
  await addJob(db, aJob({ id: 'a', customer: 'Nordwind', orderNumber: 'A-1' }));
  await addJob(db, aJob({ id: 'b', status: 'done' }));
});

test('the entries of open and done jobs are listed by their start', async () => {
  await saveEntry('a', 'sunday', '2027-03-28');
  await saveEntry('b', 'monday', '2027-03-22');

  expect(await idsOfWeek()).toEqual(['monday', 'sunday']);
});

test("a job's entries on other days are left out", async () => {
  await saveEntry('a', 'before', '2027-03-21');
  await saveEntry('a', 'within', '2027-03-24');
  await saveEntry('a', 'after', '2027-03-29');

  expect(await idsOfWeek()).toEqual(['within']);
});

test('an entry names its job', async () => {
  await saveEntry('a', 'monday', '2027-03-22');

  const [entry] = await listTimeEntries(db, '2027-03-22', '2027-03-22');

  expect(entry?.job).toEqual({
    id: 'a',
    title: 'Flange bolt check',
    turbineLabel: 'WEA 07 · Windpark Nordfeld',
    customer: 'Nordwind',
    orderNumber: 'A-1',
  });
});

test('an entry is found on the day that it was moved to', async () => {
  await saveEntry('a', 'moved', '2027-01-04');
  await saveEntry('a', 'moved', '2027-03-24');

  expect(await idsOfWeek()).toEqual(['moved']);
});

test('a deleted job takes its entries with it', async () => {
  await saveEntry('a', 'monday', '2027-03-22');

  await deleteJob({ workDb: db, files: new MemoryFiles() }, 'a');

  expect(await idsOfWeek()).toEqual([]);
});

test('damaged times are not passed over in their own week', async () => {
  await saveEntry('a', 'monday', '2027-03-22');
  await damageTimes('a');

  await expect(idsOfWeek()).rejects.toThrow(DamagedRecordError);
});

test('damaged times do not hide another week', async () => {
  await saveEntry('a', 'january', '2027-01-04');
  await saveEntry('b', 'monday', '2027-03-22');
  await damageTimes('a');

  expect(await idsOfWeek()).toEqual(['monday']);
});
