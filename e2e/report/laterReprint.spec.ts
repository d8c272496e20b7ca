import { expect } from '@playwright/test';

import { test } from './print';
import { addJob, readWholeJob } from '../../app/src/storage/work/jobs';
import { APRIL, fixedInMay, JANUARY, MARCH, MAY } from '../../app/tests/fixtures/findingStory';

for (const { job, row } of [
  { job: JANUARY, row: 'Bearing noise New' },
  { job: MARCH, row: 'Louder Still there since 7 Jan 2027' },
  { job: APRIL, row: 'Louder Not checked found 7 Jan 2027' },
  { job: MAY, row: 'Louder Fixed found 7 Jan 2027' },
]) {
  test(`after the fix in May, the report of ${job.id} says "${row}"`, async ({ pagesOf }) => {
    const { workDb } = await fixedInMay();
    await addJob(workDb, APRIL);
    const { findings } = await readWholeJob(workDb, job.id);

    const [first] = await pagesOf({ job, findings });

    expect(first?.text).toContain(row);
  });
}
