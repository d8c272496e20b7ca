import { test } from './tour.ts';

test('a photo with marks', async ({ tour }) => {
  const { texts } = tour;
  await tour.start({ work: 'week' });
  await tour.tap(texts.tabs.Jobs, 'tab');
  await tour.tap(/Jahreswartung/);
  await tour.screenshotFrom(tour.text(texts.photos.title), 'job-marked-photo');

  await tour.tap(/oto 6/);
  await tour.screenshot('photo-marks');
  await tour.tap(texts.marks.shapes.circle, 'switch');
  await tour.tap(texts.marks.enlarge);
  await tour.screenshot('photo-enlarged');
});
