import { answerYes, createJob, startLmra } from './crew.ts';
import { test } from './tour.ts';

/** The phone remembers a warning of freezing rain for its thaw, so that spell comes last. */
const SPELLS = [
  'gale-warning',
  'hurricane-warning',
  'thunder-warning',
  'advance-notice',
  'thunder-ahead',
  'thaw',
  'no-gust',
  'near-limit',
  'slippery',
  'black-ice',
];

test('each hazard on the turbine, in the forecast and in favorites', async ({ tour, preview }) => {
  const { tabs, weather, forecast, favorites } = tour.texts;
  await tour.start({ entitlement: 'active' });
  await tour.openTurbine('wea 07 v162');
  await tour.tap(favorites.add);
  await tour.back();
  await tour.tap(tabs.Favorites, 'tab');

  for (const spell of SPELLS) {
    await preview.setSwitch('weather', spell);
    await tour.tap(/m\/s/);
    await tour.tap(weather.refresh);
    await tour.screenshot(`turbine-${spell}`);
    await tour.tap(forecast.title);
    await tour.screenshot(`week-${spell}`);
    await tour.tap(forecast.day, 'radio');
    await tour.screenshot(`day-${spell}`);
    await tour.tap(forecast.hour, 'radio');
    await tour.screenshot(`hour-${spell}`);
    await tour.back();
    await tour.back();
    await tour.screenshot(`favorites-${spell}`);
  }
});

test('LMRAs while the weather turns', async ({ tour, page, preview }) => {
  const { activities, lmra, lmraForm, readingSources, weather } = tour.texts;
  async function shootWindIn(spell: string): Promise<void> {
    await preview.setSwitch('weather', spell);
    await tour.tap(weather.refresh);
    await tour.screenshotFrom(tour.text(lmra.wind), `lmra-${spell}`);
  }

  await tour.start({ entitlement: 'active', weather: 'calm' });
  await createJob(tour, page, 'Blattinspektion');
  await startLmra(tour, activities.rope);
  for (const spell of ['gale-warning', 'thunder-ahead', 'near-limit']) await shootWindIn(spell);
  await tour.fill(lmra.measured, '18,5');
  await tour.tap(readingSources.controlRoom, 'radio');
  await tour.tap(lmraForm.confirm, 'checkbox');
  await tour.tap(lmraForm.submit.stop);

  await tour.tap(lmra.new);
  await tour.tap(activities.ground, 'radio');
  await tour.screenshotFrom(tour.text(lmra.wind), 'lmra-earlier-reading');
  await tour.fill(lmra.measured, '6');
  await tour.tap(readingSources.handHeld, 'radio');
  await shootWindIn('advance-notice');
  await answerYes(tour, page, 16);
  await tour.tap(lmraForm.confirm, 'checkbox');
  await tour.tap(lmraForm.submit.go);
  await tour.screenshot('lmra-go-with-cautions');
  await tour.back();
  await tour.screenshot('job-go-beside-stop');
  await tour.back();
  await tour.screenshot('jobs-go-beside-stop');
});
