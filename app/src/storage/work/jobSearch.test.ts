import { addJob, changeJob, deleteJob, jobKind } from './jobs';
import { searchJobIds } from './jobSearch';
import { MemoryFiles } from '../../../../dev/stand-ins/MemoryFiles';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import { aTurbine } from '../../../tests/fixtures/turbine';
import type { Database } from '../../types/database';

const OIL = aJob({
  id: 'oil',
  title: 'Getriebeölprobe',
  customer: 'Müller & Söhne',
  orderNumber: 'A-2027-0142',
  turbine: aTurbine({ name: 'WEA 07', windFarm: 'WP Groß-Beuchte' }),
});
const SERVICE = aJob({
  id: 'service',
  title: 'Jahreswartung Turm 3',
  status: 'done',
  orderNumber: 'A-2027-0007',
  turbine: aTurbine({ name: 'WEA 17', windFarm: 'Windpark Sankt Wendel' }),
});

let db: Database;

beforeEach(async () => {
  db = (await openEmptyDatabases()).workDb;
  await addJob(db, SERVICE);
  await addJob(db, OIL);
});

test.each([
  ['ÖLPROBE', 'oil'],
  ['oelprobe', 'oil'],
  ['Mueller', 'oil'],
  ['muller', 'oil'],
  ['Windpark Gross Beuchte', 'oil'],
  ['grossbeuchte', 'oil'],
  ['beuchte müller', 'oil'],
  ['wea7', 'oil'],
  ['142', 'oil'],
  ['a-2027-01', 'oil'],
  ['A-2027-0007', 'service'],
  ['wartung', 'service'],
  ['St. Wendel', 'service'],
  ['Turm 3', 'service'],
])('"%s" finds only the job "%s"', async (text, id) => {
  expect(await searchJobIds(db, text)).toEqual([id]);
});

test.each(['müller wendel', '%', "' OR 1 --", '-'])('"%s" finds nothing', async (text) => {
  expect(await searchJobIds(db, text)).toEqual([]);
});

test('open jobs come before done ones', async () => {
  expect(await searchJobIds(db, '2027')).toEqual(['oil', 'service']);
});

test.each(['Windpark', 'WP', 'WEA'])('"%s" alone can be searched for', async (text) => {
  expect(await searchJobIds(db, text)).not.toEqual([]);
});

test('on a full disk, a job that is not indexed yet is found', async () => {
  for (let index = 0; index < 100; index += 1) await addJob(db, aJob({ id: `job-${index}` }));
  await db.transaction((transaction) => transaction.execAsync('PRAGMA max_page_count = 1'));

  expect(await searchJobIds(db, 'müller')).toEqual(['oil']);
});

describe('after an earlier search', () => {
  beforeEach(() => searchJobIds(db, 'müller'));

  test('an edited job is found by its new text', async () => {
    await changeJob(db, 'oil', { customer: 'Schmidt' }, new Date());

    expect(await searchJobIds(db, 'schmidt')).toEqual(['oil']);
  });

  test('a job that a restore has changed is found by its new text', async () => {
    await db.transaction((transaction) =>
      jobKind.writeAll(transaction, [{ ...OIL, title: 'Azimut' }]),
    );

    expect(await searchJobIds(db, 'azimut')).toEqual(['oil']);
  });

  test('a deleted job leaves none of its text behind', async () => {
    await deleteJob({ workDb: db, files: new MemoryFiles() }, 'oil');

    expect(await db.getAllAsync('SELECT jobId FROM jobSearch', [])).toEqual([{ jobId: 'service' }]);
  });
});
