import { createJob } from './crew.ts';
import { test } from './tour.ts';

test('findings are recorded, and checked in a later job', async ({ tour, page }) => {
  const { texts } = tour;
  const { finding, findingForm, jobFindings } = texts;
  const findingsRow = new RegExp(`^${finding.many} · `);
  await tour.start({ weather: 'calm' });
  await createJob(tour, page, 'Blattinspektion');
  await tour.tap(findingsRow);
  await tour.screenshot('job-findings-empty');

  await tour.tap(jobFindings.add);
  await tour.screenshot('finding-new');
  await tour.tap(findingForm.component);
  await tour.screenshot('finding-components');
  await tour.tap(finding.components.gearbox, 'radio');
  await tour.fill(findingForm.description, 'Ölaustritt am Filter');
  await tour.tap(findingForm.nextShort);
  await tour.screenshot('finding-next');

  await tour.tap(findingForm.component);
  await tour.tap(finding.components.blade, 'radio');
  await tour.tap(/^B$/, 'radio');
  await tour.tap(finding.sides.trailingEdge, 'radio');
  await tour.tap(finding.damages.crack, 'radio');
  await tour.tap('4', 'radio');
  await tour.fill(findingForm.radius, '21,5');
  await tour.tap(finding.severities.major, 'radio');
  await tour.tap(texts.photos.camera);
  await page.getByRole('button', { name: /oto 1$/ }).waitFor();
  await tour.screenshotFrom(tour.text(findingForm.component), 'finding-blade');
  await tour.fill(findingForm.radius, '215');
  await tour.tap(findingForm.choosePhotos);
  await tour.screenshotFrom(tour.text(findingForm.radius), 'finding-radius');
  await tour.fill(findingForm.radius, '21,5');
  await tour.screenshotFrom(tour.text(findingForm.delete), 'finding-end');
  await tour.tap(texts.common.done);
  await tour.screenshot('job-findings-new');
  await tour.back();
  await tour.screenshotFrom(tour.text(texts.photos.title), 'job-findings-row');
  await tour.tap(/oto 1 · /);
  await tour.screenshotFrom(tour.text(texts.photos.delete), 'photo-findings');
  await tour.back();
  await tour.screenshotFrom(tour.text(finding.many), 'job-records');
  await tour.back();

  await createJob(tour, page, 'Jahreswartung');
  await tour.tap(findingsRow);
  await tour.tap(finding.states.fixed, 'radio');
  await tour.tap(jobFindings.add);
  await tour.fill(findingForm.description, 'Schraube 41 nachgezogen');
  await tour.tap(texts.common.done);
  await tour.screenshotFrom(tour.text(jobFindings.earlier), 'job-findings');
  await tour.tap(/^Ölaustritt/);
  await tour.screenshot('finding-earlier');
});
