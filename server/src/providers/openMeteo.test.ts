import type { RequestListener } from 'node:http';

import { expect, test } from 'vitest';

import { openMeteo } from './openMeteo.ts';
import { ProviderError } from './ProviderError.ts';
import { anOpenMeteoResponse, NOON } from '../../tests/fixtures/openMeteo.ts';
import { jsonHandler, localServer } from '../../tests/localServer.ts';

const ON_LAND = { lat: 54.5, lon: 9, offshore: false };

async function fetchFrom(handler: RequestListener) {
  const { url } = await localServer(handler);

  return openMeteo({ url, timeoutMillis: 2000, now: () => NOON }).fetchForecast(ON_LAND);
}

async function requestFor(place: typeof ON_LAND) {
  const { url, requests } = await localServer(jsonHandler(anOpenMeteoResponse()));
  await openMeteo({ url, apiKey: 'the-key', now: () => NOON }).fetchForecast(place);

  return requests[0];
}

test('the key goes in a header', async () => {
  expect((await requestFor(ON_LAND))?.headers['x-api-key']).toBe('the-key');
});

test('a turbine at sea requests a sea cell', async () => {
  expect((await requestFor({ ...ON_LAND, offshore: true }))?.url).toContain('cell_selection=sea');
});

test('a row’s gust belongs to the hour before it', async () => {
  const { hours } = await fetchFrom(
    jsonHandler(anOpenMeteoResponse({ rows: { 15: { wind_gusts_10m: 20 } } })),
  );

  expect(hours.findIndex((hour) => hour.gust10Ms === 20)).toBe(14);
});

test('a row’s weather code counts for the hours on both sides', async () => {
  const { hours } = await fetchFrom(
    jsonHandler(anOpenMeteoResponse({ rows: { 15: { weather_code: 95 } } })),
  );

  expect(hours.flatMap((hour, index) => (hour.weatherCodes.includes(95) ? index : []))).toEqual([
    14, 15,
  ]);
});

test.each([null, -1, 277])('a gust of %s is unknown', async (gust) => {
  const { current } = await fetchFrom(
    jsonHandler(anOpenMeteoResponse({ current: { wind_gusts_10m: gust } })),
  );

  expect(current.gust10Ms).toBeNull();
});

test.each<[string, RequestListener]>([
  ['wind in knots', jsonHandler(anOpenMeteoResponse({ windUnit: 'kn' }))],
  ['wind in km/h', jsonHandler(anOpenMeteoResponse({ windUnit: 'km/h' }))],
  ['a refusal', jsonHandler({ error: true, reason: 'Too many requests' }, 429)],
  [
    'a body that breaks off',
    (_, response) => response.end(JSON.stringify(anOpenMeteoResponse()).slice(0, 900)),
  ],
  [
    'a body of over 200 kB',
    jsonHandler({ ...anOpenMeteoResponse(), padding: ' '.repeat(200_000) }),
  ],
  ['no response at all', () => undefined],
])('%s is a provider error', async (_name, handler) => {
  await expect(fetchFrom(handler)).rejects.toThrow(ProviderError);
});
