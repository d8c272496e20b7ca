import { screen } from '@testing-library/react-native';

import { warningsWith } from '../fixtures/weather';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, waitMinutes } from '../phone/user';
import { openTurbineWith } from '../phone/weather';

/** Fetches the weather at 06:00, and reopens the turbine at 14:00 while requests hang. */
async function reopenInTheAfternoon(gustHubMs: number) {
  const phone = await openTurbineWith({ inHour: { 14: { gustHubMs } } });
  phone.server.signal = 'hanging';
  await waitMinutes(8 * 60);
  await phone.restartApp();
  await openTurbine();
}

async function openOffline() {
  const phone = await openApp();
  phone.server.signal = 'none';
  await openTurbine();

  return phone;
}

test.each([
  [9.4, 'Below limit'],
  [12, 'Near limit'],
  [12.01, 'Above limit'],
  [null, 'Gust unknown'],
])('a hub gust of %s m/s reads "%s"', async (gustHubMs, verdict) => {
  await openTurbineWith({ always: { gustHubMs } });

  expect(screen.getByText(verdict)).toBeVisible();
});

test('a gust just above the limit is not shown as equal to it', async () => {
  await openTurbineWith({ always: { gustHubMs: 12.01 } });

  expect(screen.getByText('12.1')).toBeVisible();
});

test('an assumed hub height is labelled "estimated"', async () => {
  await openTurbineWith({ hubHeightM: 100, hubHeightEstimated: true });

  expect(screen.getByText(/estimated/)).toBeVisible();
});

test('the turbine says from when the limit will be crossed', async () => {
  await openTurbineWith({ inHour: { 10: { gustHubMs: 13 } } });

  expect(screen.getByText('Above the limit from 10:00')).toBeVisible();
});

test('the credit links to the provider', async () => {
  const phone = await openTurbineWith({
    source: { name: 'Provider', url: 'https://provider.example/' },
  });

  await tap(/^Provider/, 'link');

  expect(phone.links.openWebPage).toHaveBeenCalledWith('https://provider.example/');
});

test('weather is not fetched again within 30 minutes', async () => {
  const phone = await openTurbineWith({});

  await waitMinutes(29);
  await phone.restartApp();
  await openTurbine();

  expect(phone.server.requests.filter((request) => request.startsWith('weather'))).toHaveLength(1);
});

test('an open turbine gets new weather after 30 minutes', async () => {
  const phone = await openTurbineWith({});

  phone.server.weather = { always: { gustHubMs: 14.2 } };
  await waitMinutes(31);

  expect(screen.getByText('14.2')).toBeVisible();
});

test('cached weather shows at once, with its age', async () => {
  await reopenInTheAfternoon(7.7);

  expect(screen.getByText(/8 h ago/)).toBeVisible();
});

test('old weather shows the cached forecast for this hour', async () => {
  await reopenInTheAfternoon(7.7);

  expect(screen.getByText('7.7')).toBeVisible();
});

test('old weather earns no "below limit"', async () => {
  await reopenInTheAfternoon(7.7);

  expect(screen.getByText('Not current')).toBeVisible();
});

test('with no signal and nothing cached, the weather is unavailable', async () => {
  await openOffline();

  expect(screen.getByText('Weather unavailable')).toBeVisible();
});

test('a refresh that fails says so', async () => {
  const phone = await openApp();
  await openTurbine();
  phone.server.signal = 'none';

  await tap('Refresh weather');

  expect(screen.getByText('The weather could not be updated.')).toBeVisible();
});

test('Retry fetches weather that was unavailable', async () => {
  const phone = await openOffline();

  phone.server.signal = 'good';
  await tap('Retry');

  expect(screen.getByText('9.4')).toBeVisible();
});

test('an official warning shows in its own words on the turbine', async () => {
  const en = {
    headline: 'Warning of fog',
    description: 'Sight is under 150 m.',
    instruction: null,
  };
  await openTurbineWith({ warnings: warningsWith({ en }) });

  expect(screen.getByText(en.description)).toBeVisible();
});

test('an official warning shows with its credit on the forecast', async () => {
  await openTurbineWith({ warnings: warningsWith() });

  await tap('Forecast');

  expect(screen.getByText(/Weather office/)).toBeVisible();
});

test.each([
  ['unavailable', /Official warnings not checked/],
  ['notCovered', /not covered/],
] as const)('warnings that are %s say so', async (status, text) => {
  await openTurbineWith({ warnings: { status, checkedAt: null, items: [] } });

  expect(screen.getByText(text)).toBeVisible();
});

test('"no warnings" turns into "not checked" after 30 minutes without a signal', async () => {
  const phone = await openTurbineWith({});
  await phone.setSignal('none');

  await waitMinutes(31);

  expect(screen.getByText('Official warnings not checked')).toBeVisible();
});

test('thunder in the forecast is pointed out', async () => {
  await openTurbineWith({ always: { thunder: true } });

  expect(screen.getByText('Thunder is forecast')).toBeVisible();
});

test('possible icing gives the distance that ice can fall', async () => {
  await openTurbineWith({ always: { icing: 'possible' } });

  expect(screen.getByText(/within 398 m/)).toBeVisible();
});
