import { test } from './tour.ts';

test('the job list', async ({ page, tour }) => {
  const { tabs, jobs, jobList, move } = tour.texts;
  await tour.start({ work: 'week', entitlement: 'active' });
  await tour.tap(tabs.Jobs, 'tab');
  await tour.text(/m\/s/).waitFor();
  await tour.screenshot('job-list');

  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 520);
  await tour.screenshot('job-list-later');

  await page.getByRole('button', { name: move.action }).nth(2).click();
  await tour.screenshot('job-list-move');
  await tour.tap(new RegExp(`^${tour.texts.common.today}`));
  await tour.screenshot('job-list-moved');

  await tour.tap(jobs.status.done, 'radio');
  await tour.screenshot('job-list-done');

  await tour.tap(jobList.search);
  await page.getByRole('searchbox').fill('wartung');
  await tour.screenshot('job-list-search');

  await tour.tap(jobList.select);
  await tour.tap(jobList.selectAll, 'checkbox');
  await tour.text(tour.texts.common.undo).waitFor({ state: 'hidden' });
  await tour.screenshot('job-list-select');
});
