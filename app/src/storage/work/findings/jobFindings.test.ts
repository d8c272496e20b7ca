import { listFindingsToCheck } from './jobFindings';
import { listOpenFindings } from './openFindings';
import { anEmptyStore } from '../../../../tests/fixtures/backup';
import { aFindingInput } from '../../../../tests/fixtures/findingInput';
import {
  APRIL,
  check,
  FEBRUARY,
  findingsIn,
  fixedInMay,
  foundInJanuary,
  JANUARY,
  JUNE,
  MARCH,
  MAY,
  openOn,
  record,
} from '../../../../tests/fixtures/findingStory';
import { aJob } from '../../../../tests/fixtures/job';
import { aTurbine } from '../../../../tests/fixtures/turbine';
import { MORNING } from '../../../../tests/fixtures/weather';
import { listJobs } from '../jobLists';
import { addJob } from '../jobs';
import { moveJobs, undoMoves } from '../moveJobs';

describe('a finding made in January, seen again in March and fixed in May', () => {
  test.each([
    { job: aJob({ id: 'december', date: '2026-12-01' }), listed: [] },
    { job: JANUARY, listed: ['new: Bearing noise'] },
    { job: FEBRUARY, listed: ['notChecked: Bearing noise'] },
    { job: MARCH, listed: ['stillThere: Louder'] },
    { job: APRIL, listed: ['notChecked: Louder'] },
    { job: MAY, listed: ['fixed: Louder'] },
    { job: JUNE, listed: [] },
  ])('reads $listed in the job of $job.id', async ({ job, listed }) => {
    const phone = await fixedInMay();

    await addJob(phone.workDb, job);

    expect(await findingsIn(phone, job)).toEqual(listed);
  });

  test('is open after March, with the wording of March and the day of January', async () => {
    const phone = await foundInJanuary();

    await record(phone, MARCH, aFindingInput({ description: 'Louder' }));

    expect(await listOpenFindings(phone.workDb, aTurbine().id)).toMatchObject([
      { details: { description: 'Louder' }, foundOn: JANUARY.date, jobId: MARCH.id },
    ]);
  });

  test('is not open after May', async () => {
    expect(await openOn(await fixedInMay())).toEqual([]);
  });

  test('counts once in the summary of each job', async () => {
    const { workDb } = await fixedInMay();

    expect(await listJobs(workDb)).toMatchObject([
      { id: MAY.id, findingCounts: { new: 0, stillThere: 0, fixed: 1 } },
      { id: MARCH.id, findingCounts: { new: 0, stillThere: 1, fixed: 0 } },
      { id: JANUARY.id, findingCounts: { new: 1, stillThere: 0, fixed: 0 } },
    ]);
  });
});

test('a job lists no finding of another turbine', async () => {
  const phone = await foundInJanuary();

  await addJob(phone.workDb, { ...MARCH, turbine: aTurbine({ id: 'SEE2' }) });

  expect(await findingsIn(phone, MARCH)).toEqual([]);
});

test('paperwork that is done late for an earlier job reopens nothing', async () => {
  const phone = await fixedInMay();

  await check(phone, APRIL, 'stillThere', new Date('2027-06-01'));

  expect(await openOn(phone)).toEqual([]);
});

describe('of two jobs on one day', () => {
  const first = { ...MARCH, id: 'z', createdAt: '2027-03-01T08:00:00.000Z' };
  const second = { ...MARCH, id: 'a', createdAt: '2027-03-01T09:00:00.000Z' };

  async function foundInSecond() {
    const phone = await anEmptyStore();
    await addJob(phone.workDb, first);
    await record(phone, second);

    return phone;
  }

  test('the second prints what the first found', async () => {
    const phone = await anEmptyStore();
    await record(phone, first);

    await addJob(phone.workDb, second);

    expect(await findingsIn(phone, second)).toEqual(['notChecked: Bearing noise']);
  });

  test('the first does not print what the second found', async () => {
    expect(await findingsIn(await foundInSecond(), first)).toEqual([]);
  });

  test('the first can fix what the second found while it is open', async () => {
    const phone = await foundInSecond();

    await check(phone, first, 'fixed');

    expect(await openOn(phone)).toEqual([]);
  });

  test('the first is not offered what the second found once it is done', async () => {
    const { workDb } = await foundInSecond();

    expect(await listFindingsToCheck(workDb, { ...first, status: 'done' })).toEqual([]);
  });

  test('a fix in the first holds against a "still there" in the second', async () => {
    const phone = await foundInJanuary();
    await check(phone, second, 'stillThere');

    await check(phone, first, 'fixed');

    expect(await openOn(phone)).toEqual([]);
  });
});

describe('moving a job', () => {
  test('to a later day hides its finding from no job in between', async () => {
    const phone = await foundInJanuary();
    await addJob(phone.workDb, FEBRUARY);

    await moveJobs(phone.workDb, [JANUARY.id], MARCH.date, MORNING);

    expect(await findingsIn(phone, FEBRUARY)).toEqual(['notChecked: Bearing noise']);
  });

  test('to an earlier day takes along the day on which its finding was made', async () => {
    const { workDb } = await foundInJanuary();

    await moveJobs(workDb, [JANUARY.id], '2027-01-04', MORNING);

    expect(await listOpenFindings(workDb)).toMatchObject([{ foundOn: '2027-01-04' }]);
  });

  test('and undoing it puts that day back', async () => {
    const { workDb } = await foundInJanuary();

    await undoMoves(workDb, await moveJobs(workDb, [JANUARY.id], '2027-01-04', MORNING), MORNING);

    expect(await listOpenFindings(workDb)).toMatchObject([{ foundOn: JANUARY.date }]);
  });

  test.each([JANUARY, MARCH, APRIL])('from $id to after the fix reopens nothing', async (job) => {
    const phone = await fixedInMay();
    await check(phone, APRIL, 'stillThere', new Date('2027-04-20'));

    await moveJobs(phone.workDb, [job.id], JUNE.date, MORNING);

    expect(await openOn(phone)).toEqual([]);
  });
});
