import { addJob } from './jobs';
import { findOwnCrew } from './lmras';
import { anEmptyStore, backUp, EVENING, restore, type Store } from '../../../tests/fixtures/backup';
import { handOver } from '../../../tests/fixtures/handOver';
import { aJob } from '../../../tests/fixtures/job';
import { anLmra, storeLmra } from '../../../tests/fixtures/lmra';

const { id } = aJob();
const LATER = {
  ...anLmra(),
  id: 'later',
  crew: ['Ole', 'Mia'],
  submittedAt: EVENING.toISOString(),
};

let sender: Store;
let colleague: Store;

beforeEach(async () => {
  sender = await anEmptyStore();
  await addJob(sender.workDb, aJob());
  await storeLmra(sender.workDb, anLmra());
  colleague = await anEmptyStore();
  await restore(colleague, await handOver(sender));
});

test('the crew that hands a job over is not the colleague’s own', async () => {
  expect(await findOwnCrew(colleague.workDb, id)).toEqual([]);
});

test('the crew that hands a job back does not replace the sender’s own', async () => {
  await storeLmra(colleague.workDb, LATER);

  await restore(sender, await handOver(colleague));

  expect(await findOwnCrew(sender.workDb, id)).toEqual(anLmra().crew);
});

test('a job’s crew comes before that of a later LMRA in another job', async () => {
  await addJob(sender.workDb, aJob({ id: 'other' }));

  await storeLmra(sender.workDb, { ...LATER, jobId: 'other' });

  expect(await findOwnCrew(sender.workDb, id)).toEqual(anLmra().crew);
});

test('a new phone takes the user’s own crew from a backup, and not a colleague’s', async () => {
  await storeLmra(colleague.workDb, LATER);
  await restore(sender, await handOver(colleague));
  const newPhone = await anEmptyStore();

  await restore(newPhone, await backUp(sender));

  expect(await findOwnCrew(newPhone.workDb, id)).toEqual(anLmra().crew);
});

test('a colleague’s backup does not replace the user’s own crew', async () => {
  await storeLmra(colleague.workDb, LATER);

  await restore(sender, await backUp(colleague));

  expect(await findOwnCrew(sender.workDb, id)).toEqual(anLmra().crew);
});
