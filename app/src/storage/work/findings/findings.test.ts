import { listFindingsOnlyIn } from './findings';
import {
  FEBRUARY,
  fixedInMay,
  foundInJanuary,
  JANUARY,
  MARCH,
  MAY,
  openOn,
} from '../../../../tests/fixtures/findingStory';
import { aPhoto } from '../../../../tests/fixtures/job';
import { emptyWork } from '../../../rules/work';
import { readAllWork } from '../allWork';
import { addJob, deleteJob, readWholeJob } from '../jobs';
import { deletePhoto } from '../photos';

const JOBS = [JANUARY, MARCH, MAY];

describe.each(JOBS)('deleting the job of $id', (job) => {
  test('changes nothing in the other two', async () => {
    const phone = await fixedInMay();
    const others = JOBS.filter((other) => other !== job);
    const readOthers = () => Promise.all(others.map(({ id }) => readWholeJob(phone.workDb, id)));
    const before = await readOthers();

    await deleteJob(phone, job.id);

    expect(await readOthers()).toEqual(before);
  });

  test('does not reopen the finding', async () => {
    const phone = await fixedInMay();

    await deleteJob(phone, job.id);

    expect(await openOn(phone)).toEqual([]);
  });

  test('is not said to take the finding', async () => {
    const { workDb } = await fixedInMay();

    expect(await listFindingsOnlyIn(workDb, job.id)).toEqual([]);
  });
});

test('deleting a job takes a finding that no other job has checked', async () => {
  const phone = await foundInJanuary();
  await addJob(phone.workDb, FEBRUARY);

  await deleteJob(phone, JANUARY.id);

  expect(await openOn(phone)).toEqual([]);
});

test('deleting all of its jobs leaves nothing of a finding', async () => {
  const phone = await fixedInMay();

  for (const { id } of JOBS) await deleteJob(phone, id);

  expect(await readAllWork(phone.workDb, phone.files)).toEqual(emptyWork());
});

test('deleting its photo leaves the finding', async () => {
  const phone = await foundInJanuary();

  await deletePhoto(phone, aPhoto());

  expect((await readWholeJob(phone.workDb, JANUARY.id)).findings).toMatchObject([
    { details: { description: 'Bearing noise' }, photoIds: [] },
  ]);
});
