import { addDays } from 'date-fns/addDays';

import { test } from './tour.ts';

test('forecast and paywall', async ({ tour }) => {
  const { forecast, billing, common } = tour.texts;
  await tour.start({ weather: 'rising' });
  await tour.openTurbine('wea 07 v162');
  await tour.screenshot('turbine-rising');
  await tour.tap(forecast.title);
  await tour.screenshot('forecast-week-free');

  await tour.tap(forecast.unlock);
  await tour.screenshot('paywall');
  await tour.tap(billing.startTrial);
  await tour.screenshot('forecast-week');

  await tour.tap(forecast.hour, 'radio');
  await tour.screenshot('forecast-hour-today');
  await tour.tap(common.nextDay);
  await tour.screenshot('forecast-hour');
  await tour.tap(forecast.day, 'radio');
  await tour.screenshot('forecast-day');
});

test('rough weather', async ({ tour, preview }) => {
  const { weather, forecast } = tour.texts;
  await tour.start({ entitlement: 'active' });
  await tour.openTurbine('wea 07 v162');

  for (const scenario of ['storm', 'frost', 'gaps']) {
    await preview.setSwitch('weather', scenario);
    await tour.tap(weather.refresh);
    await tour.screenshot(`turbine-${scenario}`);
    await tour.tap(forecast.title);
    await tour.tap(forecast.hour, 'radio');
    await tour.screenshot(`forecast-${scenario}`);
    await tour.back();
  }
});

test('favorites and settings', async ({ tour, preview }) => {
  const { tabs, favorites, settings, billing } = tour.texts;
  await tour.start();
  await tour.tap(tabs.Favorites, 'tab');
  await tour.screenshot('favorites-empty');

  for (const query of ['v164', 'wea 3 n117', 'wea 07 v162']) {
    await tour.openTurbine(query);
    await tour.tap(favorites.add);
    await tour.back();
  }
  await tour.tap(tabs.Favorites, 'tab');
  await tour.screenshot('favorites-free');
  await preview.setSwitch('entitlement', 'trial');
  await tour.screenshot('favorites');

  await tour.tap(settings.title);
  await tour.screenshot('settings');
  await tour.screenshotFrom(tour.text(settings.clearHistory), 'settings-end');

  await preview.setSwitch('entitlement', 'expired');
  await preview.setSwitch('store', 'nothing on sale');
  await tour.tap(billing.see);
  await tour.screenshot('paywall-nothing-on-sale');
});

test('the next evening without a signal', async ({ tour, page }) => {
  const { tabs, favorites, forecast, weather } = tour.texts;
  await tour.start();
  await tour.openTurbine('wea 07 v162');
  await tour.tap(favorites.add);
  await tour.back();
  await tour.tap(tabs.Favorites, 'tab');
  await tour.screenshot('favorites-one');

  await page.clock.setSystemTime(addDays(new Date(), 1).setUTCHours(19));
  await tour.start({ network: '503', entitlement: 'active' });
  await tour.tap(tabs.Favorites, 'tab');
  await tour.screenshot('favorites-evening');

  await tour.tap(new RegExp(favorites.outlook.over));
  await tour.screenshot('forecast-week-evening');
  await tour.tap(forecast.hour, 'radio');
  await tour.tap(weather.refresh);
  await tour.text(weather.refreshFailed).waitFor();
  await tour.screenshot('forecast-refresh-failed');
});
