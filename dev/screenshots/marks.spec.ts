import { createJob } from './crew.ts';
import { test } from './tour.ts';

test('a photo with marks', async ({ tour, page }) => {
  const { texts } = tour;
  await tour.start();
  await tour.tap(texts.tabs.Jobs, 'tab');
  await createJob(tour, page, 'Flanschprüfung');
  for (const number of [1, 2]) {
    await tour.tap(texts.photos.camera);
    await page.getByRole('button', { name: new RegExp(`oto ${number}$`) }).waitFor();
  }
  await tour.tap(/oto 2$/);

  await tour.tap(texts.marks.shapes.arrow, 'switch');
  await page.getByRole('img', { name: texts.marks.none }).click({ position: { x: 75, y: 185 } });
  await tour.tap(texts.marks.shapes.circle, 'switch');
  await page
    .getByRole('img', { name: texts.marks.counts.arrow_one })
    .click({ position: { x: 155, y: 135 } });
  await tour.screenshot('photo-marks');
  await tour.tap(texts.marks.enlarge);
  await tour.screenshot('photo-enlarged');
  await tour.back();
  await tour.screenshotFrom(tour.text(texts.photos.title), 'job-marked-photo');
});
