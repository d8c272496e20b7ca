import { test } from './tour.ts';

const HOUR_MILLIS = 3_600_000;

test('first launch', async ({ tour, page, preview }) => {
  await preview.open({ network: 'drop' });
  await tour.text(tour.texts.firstLaunch.offline).waitFor();
  await tour.screenshot('first-launch-offline');

  let pages = 0;
  await page.route(/\/turbines\?/, (route) => (++pages < 4 ? route.continue() : undefined));
  await preview.setSwitch('network', 'normal');
  await tour.text(/\d (of|von) \d/).waitFor();
  await tour.screenshot('first-launch');
});

test('map', async ({ tour, preview }) => {
  const { map, filters, status } = tour.texts;
  await tour.start({ location: 'denied' });
  await tour.screenshot('map');

  await tour.tap(map.myLocation);
  await tour.screenshot('map-location-denied');

  await preview.setSwitch('location', 'granted');
  await tour.tap(map.myLocation);
  await tour.text(map.locationDenied).waitFor({ state: 'hidden' });
  await tour.text(map.nearest).waitFor();
  await tour.screenshot('map-turbine');

  await tour.tap(filters.manufacturers);
  await tour.tap('Siemens', 'checkbox');
  await tour.screenshot('manufacturers');

  await tour.tap(tour.texts.common.close);
  await tour.tap(status.planned, 'radio');
  await tour.screenshot('map-filtered');
});

test('search', async ({ tour }) => {
  await tour.start();
  await tour.search('');
  await tour.screenshot('search-start');

  await tour.search('feld 7');
  await tour.screenshot('search');

  await tour.search('Nordfled WEA 7');
  await tour.screenshot('search-similar');

  await tour.search('53,664, 8,011');
  await tour.screenshot('search-coordinates');

  await tour.search('xyzzy');
  await tour.screenshot('search-nothing');

  for (const index of [0, 1, 2]) {
    await tour.openTurbine('berg', index);
    await tour.back();
  }
  await tour.tap(tour.texts.status.planned, 'radio');
  await tour.screenshot('search-filtered');

  await tour.search('');
  await tour.screenshot('search-history');
});

test('turbine', async ({ tour, page, preview }) => {
  await tour.start();
  await tour.openTurbine('wea 07 v162');
  await tour.screenshot('turbine');
  await tour.screenshotFrom(tour.text(tour.texts.turbine.hubHeight), 'turbine-facts');
  await tour.back();

  await tour.openTurbine('v164');
  await tour.screenshot('turbine-offshore');
  await tour.back();

  await preview.setSwitch('network', 'drop');
  await tour.openTurbine('e82');
  await tour.text(tour.texts.weather.unavailable).waitFor();
  await tour.screenshot('turbine-no-weather');
  await tour.back();

  await page.clock.setSystemTime(Date.now() + 8 * HOUR_MILLIS);
  await tour.openTurbine('wea 07 v162');
  await tour.screenshot('turbine-old-weather');
});
