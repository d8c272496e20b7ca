import { test } from './tour';

test('about', async ({ tour, page }) => {
  const { about, libraries, privacy, settings, sources } = tour.texts;
  await tour.start();
  await tour.tap(settings.title);
  await tour.screenshotFrom(tour.text(about.title), 'settings-about');

  await tour.tap(privacy.title);
  await tour.screenshot('privacy');
  await tour.screenshotFrom(tour.text(privacy.policy), 'privacy-end');
  await tour.back();

  await tour.tap(sources.title);
  await tour.screenshot('sources');
  await tour.screenshotFrom(tour.text(libraries.title), 'sources-end');
  await tour.tap(libraries.title);
  await tour.screenshot('libraries');
  await page.getByRole('button', { name: /ibm-plex-sans/ }).click();
  await tour.screenshot('licence');
});
