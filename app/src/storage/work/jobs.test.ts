import { addJob, addJobsOnce, findLastCustomer } from './jobs';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import { aTurbine, PLANNED_VESTAS } from '../../../tests/fixtures/turbine';
import type { Database } from '../../types/database';

const LATER = '2027-02-01T08:00:00.000Z';

let db: Database;
beforeEach(async () => {
  db = (await openEmptyDatabases()).workDb;
});

const savedIds = () => db.getAllAsync('SELECT id FROM jobs ORDER BY id', []);

test('a form that is sent again adds no jobs', async () => {
  await addJobsOnce(db, [aJob({ id: 'a' }), aJob({ id: 'b' })]);

  await addJobsOnce(db, [aJob({ id: 'a' }), aJob({ id: 'c' })]);

  expect(await savedIds()).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('if one job cannot be saved, none is', async () => {
  await db.transaction((transaction) =>
    transaction.execAsync(
      `CREATE TRIGGER diskFull BEFORE INSERT ON jobs WHEN new.id = 'b'
       BEGIN SELECT RAISE(ABORT, 'Full'); END`,
    ),
  );

  await expect(addJobsOnce(db, [aJob({ id: 'a' }), aJob({ id: 'b' })])).rejects.toThrow('Full');

  expect(await savedIds()).toEqual([]);
});

test.each([
  ['a later job replaces', { customer: 'Südwind' }, 'Südwind'],
  ['a later job without a customer leaves', { customer: '' }, 'Nordwind'],
  ['a later job elsewhere leaves', { customer: 'Südwind', turbine: PLANNED_VESTAS }, 'Nordwind'],
])('%s the last customer', async (_, later, customer) => {
  await addJob(db, aJob({ customer: 'Nordwind' }));
  await addJob(db, aJob({ id: 'job-2', createdAt: LATER, ...later }));

  expect(await findLastCustomer(db, [aTurbine().id])).toBe(customer);
});
