import { test } from './tour';

test('about', async ({ tour, page }) => {
  const { about, libraries, privacy, settings, sources } = tour.texts;
  await tour.start();
  await tour.tap(settings.title);
  await tour.shootFrom(tour.text(about.title), 'settings-about');

  await tour.tap(privacy.title);
  await tour.shoot('privacy');
  await tour.shootFrom(tour.text(privacy.policy), 'privacy-end');
  await tour.back();

  await tour.tap(sources.title);
  await tour.shoot('sources');
  await tour.shootFrom(tour.text(libraries.title), 'sources-end');
  await tour.tap(libraries.title);
  await tour.shoot('libraries');
  await page.getByRole('button', { name: /ibm-plex-sans/ }).click();
  await tour.shoot('licence');
});
