import { listJobs } from './jobLists';
import { addJob, deleteJob } from './jobs';
import { listLmras, submitLmra } from './lmras';
import { MemoryFiles } from '../../../../dev/stand-ins/MemoryFiles';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import { anLmra, storeLmra } from '../../../tests/fixtures/lmra';
import { minutesLater } from '../../../tests/fixtures/weather';

async function withSubmittedLmra() {
  const { workDb } = await openEmptyDatabases();
  await addJob(workDb, aJob());
  await storeLmra(workDb, anLmra({ answers: { wind: 'no' } }));

  return workDb;
}

test.each([
  `UPDATE lmras SET result = 'go'`,
  `UPDATE lmras SET record = '{}'`,
  `DELETE FROM lmras`,
  `REPLACE INTO lmras SELECT jobId, sequence, 'go', activity, submittedAt, record, isOwn FROM lmras`,
])('the database refuses: %s', async (sql) => {
  const db = await withSubmittedLmra();

  await expect(db.transaction((transaction) => transaction.execAsync(sql))).rejects.toMatchObject({
    message: 'A submitted LMRA cannot be altered.',
  });
});

test('the database refuses to give a job another turbine', async () => {
  const db = await withSubmittedLmra();

  const change = db.transaction((transaction) =>
    transaction.execAsync(`UPDATE jobs SET turbineId = 'x'`),
  );

  await expect(change).rejects.toMatchObject({
    message: 'The turbine of a job cannot be changed.',
  });
});

test('an LMRA goes with its job', async () => {
  const workDb = await withSubmittedLmra();

  await deleteJob({ workDb, files: new MemoryFiles() }, aJob().id);

  expect(await listLmras(workDb, aJob().id)).toEqual([]);
});

test('one draft cannot be submitted twice', async () => {
  const db = await withSubmittedLmra();

  await expect(submitLmra(db, anLmra())).rejects.toThrow('no LMRA to submit');
});

test('the latest LMRA is the one submitted last, even if the clock was set back', async () => {
  const db = await withSubmittedLmra();

  await storeLmra(db, { ...anLmra(), submittedAt: minutesLater(-60).toISOString() });

  expect(await listJobs(db)).toMatchObject([{ latestLmra: { result: 'go' } }]);
});
