import { screen } from '@testing-library/react-native';

import { warningsWith, type WeatherOptions } from './fixtures/weather';
import { openApp } from './phone/TestPhone';
import { openTurbine, tap, waitMinutes } from './phone/user';

async function openWith(weather: WeatherOptions) {
  const phone = await openApp();
  phone.server.weather = weather;
  await openTurbine();

  return phone;
}

test('an official warning shows in its own words on the turbine', async () => {
  await openWith({ warnings: warningsWith() });

  expect(screen.getByText('Warning of fog')).toBeVisible();
});

test('an official warning shows with its credit on the forecast', async () => {
  await openWith({ warnings: warningsWith() });

  await tap('Forecast');

  expect(screen.getByText(/Weather office/)).toBeVisible();
});

test.each([
  ['unavailable', /not checked/],
  ['notCovered', /not covered/],
] as const)('warnings that are %s say so', async (status, text) => {
  await openWith({ warnings: { status, checkedAt: null, items: [] } });

  expect(screen.getByText(text)).toBeVisible();
});

test('"no warnings" turns into "not checked" after 30 minutes without a signal', async () => {
  const phone = await openWith({});
  await phone.setSignal('none');

  await waitMinutes(31);

  expect(screen.getByText('Official warnings not checked')).toBeVisible();
});

test('thunder in the forecast is pointed out', async () => {
  await openWith({ always: { thunder: true } });

  expect(screen.getByText('Thunder is forecast')).toBeVisible();
});

test('possible icing gives the distance that ice can fall', async () => {
  await openWith({ always: { icing: 'possible' } });

  expect(screen.getByText(/within 398 m/)).toBeVisible();
});
