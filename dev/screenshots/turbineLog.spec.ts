import { test } from './tour.ts';

test('open findings and a turbine’s log', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start({ work: 'week', entitlement: 'active' });

  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.tap(texts.jobs.status.done, 'radio');
  await tour.text(texts.jobList.left.stopped).waitFor();
  await tour.screenshot('log-done-jobs');
  await tour.tap(texts.finding.many);
  await tour.text(texts.openFindings.share).waitFor();
  await tour.screenshot('log-open-findings');
  await tour.back();

  await tour.tap(texts.jobs.status.open, 'radio');
  await tour.text('Azimutbremse prüfen').waitFor();
  await tour.tap(/Jahreswartung/);
  await page.getByRole('button', { name: /^4 / }).waitFor();
  await tour.screenshot('log-job');
  await page.getByRole('link').first().click();
  await tour.screenshot('log-turbine');
  await tour.screenshotFrom(tour.text(`${texts.openFindings.title} · `), 'log-turbine-findings');
  await tour.screenshotFrom(
    page.getByRole('heading', { name: texts.turbineLog.title }),
    'log-turbine-jobs',
  );
});

test('no open findings', async ({ tour }) => {
  await tour.start();
  await tour.tap(tour.texts.tabs.Jobs, 'tab');
  await tour.tap(tour.texts.finding.many);
  await tour.screenshot('log-no-open-findings');
});
