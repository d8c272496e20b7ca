import { answerYes, createJob, startLmra } from './crew.ts';
import { test } from './tour.ts';

test('a job from its LMRA to its PDF', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start({ entitlement: 'active', weather: 'calm' });
  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.screenshot('jobs-empty');
  await createJob(tour, page, 'Flanschschrauben prüfen', 'job-new');
  await tour.screenshot('job-empty');

  await startLmra(tour, texts.activities.tower);
  await tour.screenshotFrom(tour.text(texts.lmra.activity), 'lmra-start');
  await tour.screenshotFrom(tour.text(texts.lmra.wind), 'lmra-wind');
  await answerYes(tour, page, 9);
  await tour.screenshotFrom(tour.text(texts.lmraForm.groups.securing), 'lmra-questions');
  await answerYes(tour, page, 16);
  await tour.tap(texts.lmraForm.confirm, 'checkbox');
  await tour.screenshotFrom(tour.text(texts.lmraForm.coming), 'lmra-coming-go');
  await tour.tap(texts.lmraForm.submit.go);
  await tour.screenshot('lmra-go');
  await tour.back();

  for (const number of [1, 2, 3]) {
    await tour.tap(texts.photos.camera);
    await page.getByRole('button', { name: new RegExp(`oto ${number}$`) }).waitFor();
  }
  await tour.tap(/oto 3$/);
  await tour.fill(texts.photos.caption, 'Flugrost an der Scheibe von Schraube 41');
  await tour.screenshot('photo');
  await tour.back();
  await tour.fill(texts.jobs.notes, 'Flansch 1 und 2 geprüft, alle Markierungen fluchten.');
  await tour.tap(texts.finish.action);
  await tour.tap(texts.statesLeft.running, 'radio');
  await tour.back();

  await tour.tap(texts.pdf.create);
  await tour.text(texts.pdf.asItWas).waitFor();
  await page.bringToFront();
  await tour.screenshot('report');
  await tour.back();
  await tour.screenshotFrom(tour.text('Flanschschrauben prüfen'), 'job');
  await tour.screenshotFrom(tour.text(texts.jobs.delete), 'job-end');
});

test('a stop, and a list of jobs', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start({ entitlement: 'active', weather: 'storm' });
  await createJob(tour, page, 'Getriebeölprobe');
  await tour.tap(texts.photos.camera);
  await tour.tap(texts.finish.action);
  await tour.tap(texts.statesLeft.running, 'radio');
  await tour.tap(texts.finish.withPdf);
  await tour.text(texts.pdf.asItWas).waitFor();
  await page.bringToFront();
  await tour.back();
  await tour.back();
  await createJob(tour, page, 'Blattinspektion');
  await tour.back();

  await createJob(tour, page, 'Azimutbremse instand setzen');
  await startLmra(tour, texts.activities.roof);
  await tour.screenshotFrom(tour.text(texts.lmra.wind), 'lmra-storm');
  await answerYes(tour, page, 4);
  await page.getByRole('radio', { name: texts.answers.no, exact: true }).nth(4).click();
  await page.getByRole('button', { name: texts.lmraForm.addNote }).nth(4).click();
  await page.keyboard.type('Wind nimmt zu.');
  await tour.screenshot('lmra-no');
  await tour.tap(texts.lmraForm.confirm, 'checkbox');
  await tour.screenshotFrom(tour.text(texts.lmraForm.coming), 'lmra-coming-stop');
  await tour.tap(texts.lmraForm.submit.stop);
  await tour.screenshot('lmra-stop');
  await tour.screenshotFrom(tour.text(texts.lmra.wind), 'lmra-stop-wind');
  await tour.tap(texts.lmra.new);
  await tour.screenshot('lmra-after-stop');
  await tour.back();
  await tour.screenshot('job-with-draft');
  await tour.tap(texts.jobs.edit);
  await tour.screenshot('job-edit');
  await tour.back();
  await tour.back();
  await tour.screenshot('jobs');

  await tour.tap(texts.settings.title);
  const gallery = page.waitForEvent('filechooser');
  await tour.tap(texts.settings.chooseLogo);
  await (await gallery).setFiles('app/assets/icon.png');
  await tour.tap(texts.export.start);
  await tour.screenshotFrom(
    page.getByRole('button', { name: texts.settings.removeLogo }),
    'settings-export',
  );
  await tour.back();

  await tour.tap(/Blattinspektion/);
  await page.getByRole('link').click();
  await tour.screenshotFrom(tour.text(texts.turbine.navigate), 'turbine-actions');
});

test('a lift with no signal, no camera and no storage', async ({ tour, page, preview }) => {
  const { texts } = tour;
  await tour.start({ entitlement: 'active' });
  await preview.setSwitch('network', 'drop');
  await createJob(tour, page, 'Generatortausch');
  await preview.setSwitch('storage', 'full');
  await tour.tap(texts.photos.camera);
  await tour.text(texts.photos.pendingHint_one).waitFor();
  await preview.setSwitch('storage', 'free');
  await preview.setSwitch('camera', 'denied');
  await tour.tap(texts.photos.camera);
  await tour.screenshotFrom(tour.text(texts.lmra.start), 'job-photo-problems');

  await startLmra(tour, texts.activities.tower);
  await answerYes(tour, page, 2);
  page.once('dialog', (dialog) => void dialog.accept());
  await tour.tap(texts.activities.crane, 'radio');
  await tour.fill(texts.lmraForm.liftLimit, '9');
  await tour.fill(texts.lmra.measured, '7,5');
  await tour.tap(texts.readingSources.handHeld, 'radio');
  await tour.screenshotFrom(tour.text(texts.lmra.wind), 'lmra-lift');
  await tour.screenshotFrom(tour.text(texts.lmraForm.source), 'lmra-reading');
});

test('the settings for reports', async ({ tour }) => {
  const { texts } = tour;
  await tour.start();
  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.tap(texts.settings.title);
  await tour.screenshotFrom(tour.text(texts.settings.windLimit), 'settings-limits');
  await tour.fill(texts.settings.company, 'Muster Windservice GmbH');
  await tour.screenshotFrom(
    tour.text(new RegExp(`^${texts.settings.reports}$`)),
    'settings-reports',
  );
  await tour.tap(texts.export.start);
  await tour.screenshot('paywall-export');
});
