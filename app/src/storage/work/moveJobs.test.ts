import { addJob, changeJob, findJob } from './jobs';
import { moveJobs, undoMoves } from './moveJobs';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aJob } from '../../../tests/fixtures/job';
import { MORNING } from '../../../tests/fixtures/weather';
import type { Database } from '../../types/database';

let db: Database;

const readDates = () => Promise.all(['a', 'b'].map(async (id) => (await findJob(db, id))?.date));

beforeEach(async () => {
  db = (await openEmptyDatabases()).workDb;
  await addJob(db, aJob({ id: 'a', date: '2027-01-04' }));
  await addJob(db, aJob({ id: 'b', date: '2027-01-05' }));
});

test('only the named jobs are moved', async () => {
  await moveJobs(db, ['a'], '2027-01-11', MORNING);

  expect(await readDates()).toEqual(['2027-01-11', '2027-01-05']);
});

test('Undo puts each job back on its own day', async () => {
  const moves = await moveJobs(db, ['a', 'b'], '2027-01-11', MORNING);

  await undoMoves(db, moves, MORNING);

  expect(await readDates()).toEqual(['2027-01-04', '2027-01-05']);
});

test('Undo leaves a date that was changed since', async () => {
  const moves = await moveJobs(db, ['a', 'b'], '2027-01-11', MORNING);
  await changeJob(db, 'b', { date: '2027-02-01' }, MORNING);

  await undoMoves(db, moves, MORNING);

  expect(await readDates()).toEqual(['2027-01-04', '2027-02-01']);
});
