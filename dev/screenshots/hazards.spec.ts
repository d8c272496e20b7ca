import { answerYes, createJob, startLmra } from './crew.ts';
import { test } from './tour.ts';

/** The phone remembers a warning of freezing rain for its thaw, so that scenario comes last. */
const SCENARIOS = [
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

  for (const scenario of SCENARIOS) {
    await preview.setSwitch('weather', scenario);
    await tour.tap(/m\/s/);
    await tour.tap(weather.refresh);
    await tour.screenshot(`turbine-${scenario}`);
    await tour.tap(forecast.title);
    await tour.screenshot(`week-${scenario}`);
    await tour.tap(forecast.day, 'radio');
    await tour.screenshot(`day-${scenario}`);
    await tour.tap(forecast.hour, 'radio');
    await tour.screenshot(`hour-${scenario}`);
    await tour.back();
    await tour.back();
    await tour.screenshot(`favorites-${scenario}`);
  }
});

test('LMRAs while the weather turns', async ({ tour, page, preview }) => {
  const { activities, lmra, lmraForm, readingSources, weather } = tour.texts;
  async function shootWindIn(scenario: string): Promise<void> {
    await preview.setSwitch('weather', scenario);
    await tour.tap(weather.refresh);
    await tour.screenshotFrom(tour.text(lmra.wind), `lmra-${scenario}`);
  }

  await tour.start({ entitlement: 'active', weather: 'calm' });
  await createJob(tour, page, 'Blattinspektion');
  await startLmra(tour, activities.rope);
  for (const scenario of ['gale-warning', 'thunder-ahead', 'near-limit'])
    await shootWindIn(scenario);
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
