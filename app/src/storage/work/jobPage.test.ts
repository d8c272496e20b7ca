import { readJobPage } from './jobPage';
import { addJob } from './jobs';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import type { Job } from '../../types/job';

const TODAY = '2027-01-07';

async function withThreeJobs(status: Job['status']) {
  const { workDb } = await openEmptyDatabases();
  for (const day of ['2', '3', '1'])
    await addJob(workDb, aJob({ id: day, date: `2027-01-0${day}`, status }));

  return workDb;
}

test('overdue jobs are all read, from the earliest day on', async () => {
  const { jobs } = await readJobPage(
    await withThreeJobs('open'),
    { status: 'open', search: '' },
    TODAY,
    2,
  );

  expect(jobs.map(({ id }) => id)).toEqual(['1', '2', '3']);
});

test('the limit leaves out later days, but never splits a day of open jobs', async () => {
  const db = await withThreeJobs('open');
  await addJob(db, aJob({ id: 'also-2', date: '2027-01-02' }));

  const { jobs } = await readJobPage(db, { status: 'open', search: '' }, '2027-01-01', 2);

  expect(jobs.map(({ id }) => id)).toEqual(['1', '2', 'also-2']);
});

test('done jobs are read up to the limit, with the newest first', async () => {
  const { jobs } = await readJobPage(
    await withThreeJobs('done'),
    { status: 'done', search: '' },
    TODAY,
    2,
  );

  expect(jobs.map(({ id }) => id)).toEqual(['3', '2']);
});

test('a search names its matches beyond the limit, so that all can be selected', async () => {
  const { ids } = await readJobPage(
    await withThreeJobs('done'),
    { status: 'open', search: 'nordfeld' },
    TODAY,
    2,
  );

  expect(ids).toEqual(['3', '2', '1']);
});

test('a job with a damaged turbine stays in the list', async () => {
  const db = await withThreeJobs('open');
  await db.transaction((transaction) =>
    transaction.execAsync(
      `DROP TRIGGER jobKeepsItsTurbine; UPDATE jobs SET turbine = '{x' WHERE id = '1'`,
    ),
  );

  const { jobs } = await readJobPage(db, { status: 'open', search: '' }, TODAY);

  expect(jobs[0]).toMatchObject({ id: '1', turbine: null });
});
