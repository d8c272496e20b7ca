import { createJob } from './crew.ts';
import { test } from './tour.ts';

test('one form for several turbines', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start({ entitlement: 'active', weather: 'calm' });
  await createJob(tour, page, 'Flanschschrauben prüfen');
  await tour.tap(texts.pdf.create);
  await tour.text(texts.pdf.asItWas).waitFor();
  await page.bringToFront();
  await tour.screenshot('report-without-lmra');
  await tour.back();
  await tour.back();

  await tour.tap(texts.jobs.new);
  await page.getByRole('searchbox').fill('WEA 07 Windpark');
  await tour.tap(/[kM]W/);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await tour.screenshotFrom(
    page.getByRole('button', { name: texts.jobForm.changeTurbine }),
    'jobs-new-several',
  );
  await tour.tap(texts.activities.crane, 'radio');
  await tour.fill(texts.lmraForm.liftLimit, '9');
  await tour.screenshotFrom(tour.text(texts.lmra.activity), 'jobs-new-activity');
  await tour.screenshotFrom(tour.text(texts.jobForm.suggested), 'jobs-new-customer');

  await tour.tap(texts.jobForm.changeTurbine);
  await page.getByRole('searchbox').fill('WEA 02 Windpark');
  await tour.tap(/[kM]W/);
  await tour.screenshotFrom(tour.text(texts.jobForm.sameFarm), 'jobs-new-other-farm');
});
