import { test } from './tour.ts';

test('the weather by activity', async ({ tour }) => {
  const { tabs, common, lmra, activities, forecast, weather } = tour.texts;
  const selector = new RegExp(`^${lmra.activity}`);
  await tour.start({ work: 'week', entitlement: 'active' });

  await tour.tap(tabs.Jobs, 'tab');
  await tour.tap(/Jahreswartung.*stop/i);
  await tour.text(lmra.new).waitFor();
  await tour.text(weather.loading).waitFor({ state: 'hidden' });
  await tour.screenshot('job-top');
  await tour.screenshotFrom(tour.text(lmra.title), 'job-lmra-and-photos');
  await tour.back();

  await tour.tap(tabs.Favorites, 'tab');
  await tour.tap(selector);
  await tour.screenshot('favorites-selector');
  await tour.tap(activities.rope, 'radio');
  await tour.screenshot('favorites-rope');

  await tour.tap(new RegExp(`^${common.today}`));
  await tour.text(forecast.title).waitFor();
  await tour.screenshot('forecast-rope');
  await tour.tap(selector);
  await tour.tap(activities.crane, 'radio');
  await tour.screenshot('forecast-crane');
});
