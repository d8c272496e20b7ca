import { afterEach, expect, test, vi } from 'vitest';

import { openMeteo } from './openMeteo.ts';
import { ProviderError } from './ProviderError.ts';
import {
  ALL_NULL,
  anOpenMeteoResponse,
  openMeteoHandler,
  requestedLatitudes,
  NOON,
} from '../../tests/fixtures/openMeteo.ts';
import { jsonHandler, holdBack, localServer } from '../../tests/localServer.ts';

afterEach(() => vi.useRealTimers());

async function setUp(handler = openMeteoHandler()) {
  const { url, requests } = await localServer(handler);
  const { fetchForecast } = openMeteo({ url, now: () => NOON });
  const fetchAt = (lat: number, offshore = false) => fetchForecast({ lat, lon: 9, offshore });

  return { fetchAt, requests };
}

/** Open-Meteo holds back its responses for latitude 50 until `release` is called. */
async function setUpBusy() {
  const { handler, release } = holdBack(openMeteoHandler());
  const { fetchAt, requests } = await setUp(handler);
  void fetchAt(50);
  await expect.poll(() => requests).toHaveLength(2);

  return { fetchAt, requests, release };
}

test('sites that wait for a busy provider share its next call', async () => {
  const { fetchAt, requests, release } = await setUpBusy();
  const earlier = fetchAt(51);
  await new Promise(setImmediate);
  const later = fetchAt(52);

  release();
  await Promise.all([earlier, later]);

  expect(requestedLatitudes(requests)).toEqual([['50'], ['51', '52']]);
});

test('no call starts for a site whose time is up', async () => {
  const { fetchAt, requests, release } = await setUpBusy();
  const expired = fetchAt(51);

  vi.setSystemTime(Date.now() + 5_000);
  release();

  await expect(expired).rejects.toThrow(ProviderError);
  expect(requestedLatitudes(requests)).toEqual([['50']]);
});

test('a site whose time is up is left out of the call for a later one', async () => {
  const { fetchAt, requests, release } = await setUpBusy();
  const expired = fetchAt(51);
  vi.setSystemTime(Date.now() + 5_000);
  const later = fetchAt(52);

  release();
  await Promise.allSettled([expired, later]);

  expect(requestedLatitudes(requests)).toEqual([['50'], ['52']]);
});

test('a call holds at most 50 sites', async () => {
  const { fetchAt, requests } = await setUp();

  await Promise.all(Array.from({ length: 60 }, (_, index) => fetchAt(48 + index / 10)));

  expect(requestedLatitudes(requests).map((call) => call.length)).toEqual([50, 10]);
});

test('land and sea never share a call', async () => {
  const { fetchAt, requests } = await setUp();

  await Promise.all([fetchAt(53), fetchAt(54, true)]);

  expect(requestedLatitudes(requests)).toEqual([['53'], ['54']]);
});

test('each site of a call gets its own forecast', async () => {
  const bodies = [5, 25].map((gust) => anOpenMeteoResponse({ current: { wind_gusts_10m: gust } }));
  const { fetchAt } = await setUp(jsonHandler(bodies));

  const forecasts = await Promise.all([fetchAt(51), fetchAt(52)]);

  expect(forecasts.map(({ current }) => current.gust10Ms)).toEqual([5, 25]);
});

test('a bad response for one site spares the others', async () => {
  const { fetchAt } = await setUp(
    jsonHandler([anOpenMeteoResponse({ always: ALL_NULL }), anOpenMeteoResponse()]),
  );

  const results = await Promise.allSettled([fetchAt(51), fetchAt(52)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('too few responses are given to no site', async () => {
  const { fetchAt } = await setUp(jsonHandler([anOpenMeteoResponse()]));

  const results = await Promise.allSettled([fetchAt(51), fetchAt(52)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
