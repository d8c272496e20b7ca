import { markHandedOver } from './handedOverJobs';
import { listJobs } from './jobLists';
import { addJob, changeJob } from './jobs';
import { anEmptyStore, EVENING, restore, type Store } from '../../../tests/fixtures/backup';
import { handOver } from '../../../tests/fixtures/handOver';
import { aJob } from '../../../tests/fixtures/job';

const { id } = aJob();
const DAY = '2027-01-07';

let sender: Store;

const readMarks = async () => (await listJobs(sender.workDb)).map((job) => job.handedOverOn);

beforeEach(async () => {
  sender = await anEmptyStore();
  await addJob(sender.workDb, aJob());
});

test('a handed-over job keeps its mark when it is edited', async () => {
  await markHandedOver(sender.workDb, [id], DAY);

  await changeJob(sender.workDb, id, { notes: 'Ole has the key.' }, EVENING);

  expect(await readMarks()).toEqual([DAY]);
});

test('a done job gets no mark', async () => {
  await changeJob(sender.workDb, id, { status: 'done' }, EVENING);

  await markHandedOver(sender.workDb, [id], DAY);

  expect(await readMarks()).toEqual([null]);
});

test('a job that becomes done loses its mark', async () => {
  await markHandedOver(sender.workDb, [id], DAY);

  await changeJob(sender.workDb, id, { status: 'done' }, EVENING);

  expect(await readMarks()).toEqual([null]);
});

test('a job that the colleague hands back loses its mark', async () => {
  const colleague = await anEmptyStore();
  await restore(colleague, await handOver(sender));
  await markHandedOver(sender.workDb, [id], DAY);

  await restore(sender, await handOver(colleague));

  expect(await readMarks()).toEqual([null]);
});
