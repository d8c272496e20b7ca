import { test } from './tour.ts';

test('the sample week', async ({ tour }) => {
  await tour.start({ work: 'week', entitlement: 'active' });

  await tour.tap(tour.texts.tabs.Favorites, 'tab');
  await tour.text(tour.texts.common.today).waitFor();
  await tour.text(tour.texts.weather.unavailable).waitFor({ state: 'hidden' });
  await tour.screenshot('sample-week-favorites');
  await tour.tap(tour.texts.tabs.Jobs, 'tab');
  await tour.screenshot('sample-week-jobs');
  await tour.screenshotFrom(tour.text('Befeuerung tauschen'), 'sample-week-today');
});
