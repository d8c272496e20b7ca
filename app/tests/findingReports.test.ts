import { check, fixedInMay, foundInJanuary, JANUARY, MARCH, MAY } from './fixtures/findingStory';
import { reportText } from './fixtures/reportText';
import { deleteJob } from '../src/storage/work/jobs';

const STORY = [
  { job: JANUARY, row: 'Bearing noise New Minor' },
  { job: MARCH, row: 'Louder Still there since 7 Jan 2027 Minor' },
  { job: MAY, row: 'Louder Fixed found 7 Jan 2027 Minor' },
];

describe.each(STORY)('the report of $job.id', ({ job, row }) => {
  const otherIds = STORY.map((other) => other.job.id).filter((id) => id !== job.id);

  test('has the finding as it stood in that job', async () => {
    expect(await reportText(await fixedInMay(), job)).toContain(row);
  });

  test.each(otherIds)('still has it after the job of %s is deleted', async (otherId) => {
    const phone = await fixedInMay();

    await deleteJob(phone, otherId);

    expect(await reportText(phone, job)).toContain(row);
  });
});

test('a report reads the same after a later job has fixed its finding', async () => {
  const phone = await foundInJanuary();
  const before = await reportText(phone, JANUARY);

  await check(phone, MAY, 'fixed');

  expect(await reportText(phone, JANUARY)).toBe(before);
});
