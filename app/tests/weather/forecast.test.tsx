import { screen } from '@testing-library/react-native';

import type { EntitlementStatus } from '../../src/types/billing';
import type { WeatherOptions } from '../fixtures/weather';
import { aPhone } from '../phone/TestPhone';
import { layOutCharts, openTurbine, tap } from '../phone/user';

const WINDY_FROM_TWO = {
  inHour: { 14: { gustHubMs: 12.6 }, 15: { gustHubMs: 15 }, 17: { gustHubMs: 13 } },
};
const FOURTH_DAY_NOON = 3 * 24 + 12;

const bars = (verdict = '') =>
  screen.queryAllByTestId(new RegExp(`^bar-${verdict}`), { includeHiddenElements: true });
const dayRows = () => screen.getAllByRole('button', { name: /Jan, .* m\/s/ });

async function openForecast(status: EntitlementStatus, weather: WeatherOptions = {}) {
  const phone = await aPhone();
  phone.billing.setStatus(status);
  phone.server.weather = weather;
  await phone.openApp();
  await openTurbine();
  await tap('Forecast');
}

async function openHours(weather: WeatherOptions = {}) {
  await openForecast('active', weather);
  await tap('Hour', 'radio');
  await layOutCharts();
}

test('a subscriber sees 14 days', async () => {
  await openForecast('active');

  expect(dayRows()).toHaveLength(14);
});

test('a day names its highest gust and its work windows', async () => {
  await openForecast('active', WINDY_FROM_TWO);

  expect(dayRows()[0]).toHaveAccessibleName('Thu 7 Jan, 15.0 m/s, Above limit, till 14 h only');
});

test.each([
  ['2027-01-07', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('Hour on %s has %i bars', async (day, count) => {
  jest.setSystemTime(new Date(`${day}T10:00Z`));

  await openHours();

  expect(bars()).toHaveLength(count);
});

test('hours with a gust above the limit are shaded', async () => {
  await openHours(WINDY_FROM_TWO);

  expect(bars('above')).toHaveLength(3);
});

test('an hour without a gust is listed as unknown', async () => {
  await openHours({ inHour: { 9: { gustHubMs: null } } });

  expect(screen.getByRole('listitem', { name: /^09:00/ })).toHaveTextContent(/Gust unknown/);
});

test('Day gives the range of the temperature', async () => {
  await openForecast('active', { inHour: { 4: { tempC: -2 } } });

  await tap('Day', 'radio');

  expect(screen.getByText('-2 °C to 6 °C')).toBeVisible();
});

test('the chosen day carries across the views', async () => {
  await openForecast('active');
  await tap(/^Sat 9 Jan/);

  await tap('Day', 'radio');

  expect(screen.getByRole('heading', { name: 'Sat 9 Jan' })).toBeVisible();
});

test('a free user sees three days', async () => {
  await openForecast('none');

  expect(dayRows()).toHaveLength(3);
});

test('locked values are not rendered, not even hidden', async () => {
  await openForecast('none', { inHour: { [FOURTH_DAY_NOON]: { gustHubMs: 23.4 } } });

  const everywhere = { includeHiddenElements: true };
  expect([
    ...screen.queryAllByText(/23\.4/, everywhere),
    ...screen.queryAllByLabelText(/23\.4/, everywhere),
  ]).toEqual([]);
});

test('tapping the locked days opens the paywall', async () => {
  await openForecast('none');

  await tap('Days 4–14 locked');

  expect(screen.getByText('The full 14-day forecast.')).toBeVisible();
});

test('paging on from the third day opens the paywall', async () => {
  await openForecast('expired');
  await tap(/^Sat 9 Jan/);

  await tap('Next day');

  expect(screen.getByText('The full 14-day forecast.')).toBeVisible();
});
