import { screen } from '@testing-library/react-native';

import { syncWith } from '../fixtures/directory';
import { aTurbine } from '../fixtures/turbine';
import { FAILED_CHECK, MORNING, warningsWith } from '../fixtures/weather';
import { openApp, type TestPhone } from '../phone/TestPhone';
import { openTurbine, pullToRefresh, tap, waitMinutes } from '../phone/user';
import { openFavoriteWith, openTurbineWith } from '../phone/weather';

const NOTHING_NEWER = 'There is no newer forecast yet.';

async function openTurbineWithSlowClock(minutes: number): Promise<TestPhone> {
  const phone = await openApp();
  phone.server.minutesAhead = minutes;
  phone.server.weather = { inHour: { 8: { gustHubMs: 9.5 } } };
  await openTurbine();

  return phone;
}

test('a clock that is three minutes slow does not outdate the weather', async () => {
  await openTurbineWithSlowClock(3);

  expect(screen.getByText('Below limit')).toBeVisible();
});

describe('offline 70 minutes after a download, with a clock that is an hour slow', () => {
  beforeEach(async () => {
    const phone = await openTurbineWithSlowClock(60);
    await phone.setSignal('none');
    await waitMinutes(70);
    await phone.restartApp();
    await openTurbine();
  });

  test('the weather has its true age', () => {
    expect(screen.getByTestId('wind-panel')).toHaveTextContent(/Not current.*1 h 10 min ago/);
  });

  test('the gust is that of the true hour', () => {
    expect(screen.getByText('9.5')).toBeVisible();
  });
});

test('a refresh that brings nothing newer says so', async () => {
  await openTurbineWith({ fetchedAt: MORNING });

  await tap('Refresh weather');

  expect(screen.getByText(NOTHING_NEWER)).toBeVisible();
});

test('a refresh that brings newer weather needs no message', async () => {
  await openTurbineWith({});

  await tap('Refresh weather');

  expect(screen.queryByText(NOTHING_NEWER)).toBeNull();
});

test('a pull on Favorites that brings nothing newer says so', async () => {
  await openFavoriteWith({ fetchedAt: MORNING });

  await pullToRefresh();

  expect(screen.getByText(NOTHING_NEWER)).toBeVisible();
});

test('a changed hub height outdates the cached weather', async () => {
  const phone = await openTurbineWith({});
  phone.server.publish([aTurbine({ hubHeightM: 169 })]);
  await syncWith(phone.server, phone.databases.directoryDb);
  await phone.setSignal('none');

  await phone.restartApp();
  await openTurbine();

  expect(screen.getByTestId('wind-panel')).toHaveTextContent(/Not current.*earlier hub height/);
});

test('during an outage of the warnings, an open favorite is requested twice in half an hour', async () => {
  const phone = await openTurbineWith({ warnings: FAILED_CHECK });
  await tap('Add to favorites');

  for (let minutes = 0; minutes < 30; minutes += 3) await waitMinutes(3);

  expect(phone.server.requests.filter((request) => request.startsWith('weather'))).toHaveLength(2);
});

test('a warning that could not be cached is still known when the turbine is opened again', async () => {
  const phone = await openTurbineWith({});
  jest.spyOn(phone.databases.directoryDb, 'transaction').mockRejectedValue(new Error('Disk full'));
  phone.server.weather = { warnings: warningsWith({ thunderstorm: true }) };
  await tap('Refresh weather');

  await tap('Back');
  for (let minute = 0; minute < 6; minute++) await waitMinutes(1);
  await openTurbine();

  expect(screen.getByTestId('wind-panel')).toHaveTextContent(/Thunderstorm warning/);
});
