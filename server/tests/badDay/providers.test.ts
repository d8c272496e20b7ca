import type { RequestListener } from 'node:http';

import { weatherSchema } from '@turmlog/contract';
import { describe, expect, test } from 'vitest';

import { ALL_WEATHER, busyServer, TRACE_OF_A_REQUEST, weatherOf } from './busyServer.ts';
import { brightSky } from '../../src/providers/brightSky.ts';
import { openMeteo } from '../../src/providers/openMeteo.ts';
import { anOpenMeteoResponse, openMeteoHandler, queryOf } from '../fixtures/openMeteo.ts';
import { jsonHandler, localServer } from '../localServer.ts';

const TIMEOUT_MILLIS = 1_500;

const tooManyRequests = jsonHandler({ error: true, reason: 'Limit exceeded for 53.0421' }, 429);

const FAULTS: [string, RequestListener][] = [
  ['hang', () => undefined],
  ['send garbage', (request, response) => response.end(`<h1>Maintenance</h1> ${request.url}`)],
  ['send 429', tooManyRequests],
];

/** Open-Meteo and Bright Sky respond for one turbine. Half an hour later both have the fault. */
async function serverWhoseProviders(fault: RequestListener) {
  let handler = jsonHandler({ ...anOpenMeteoResponse({ now: new Date() }), alerts: [] });
  const { url, requests } = await localServer((request, response) => handler(request, response));
  const settings = { url, timeoutMillis: TIMEOUT_MILLIS };
  const server = await busyServer({
    providers: { weather: openMeteo(settings), warnings: brightSky(settings) },
  });
  const knownWeather = async () => weatherSchema.parse((await server.get(weatherOf(0))).json());
  const before = await knownWeather();

  handler = fault;
  server.waitMinutes(30);

  return { ...server, knownWeather, before, requests };
}

describe.each(FAULTS)('when the providers %s', (_name, fault) => {
  test('the older forecast goes out with its true age', async () => {
    const { knownWeather, before } = await serverWhoseProviders(fault);

    expect((await knownWeather()).snapshot.fetchedAt).toBe(before.snapshot.fetchedAt);
  });

  test('the warnings do not pass for checked', async () => {
    const { knownWeather } = await serverWhoseProviders(fault);

    expect((await knownWeather()).warnings.status).toBe('unavailable');
  });

  test('a turbine without an older forecast is 502', async () => {
    const { statusOf } = await serverWhoseProviders(fault);

    expect(await statusOf(weatherOf(1))).toBe(502);
  });

  test('the log names the provider, but not who requested what', async () => {
    const { get, log } = await serverWhoseProviders(fault);

    await get(weatherOf(1));

    expect(log()).toContain('Open-Meteo');
    expect(log()).not.toMatch(TRACE_OF_A_REQUEST);
  });
});

test('the log says why ICON failed', async () => {
  const { get, log } = await serverWhoseProviders((request, response) => {
    const isIcon = queryOf(request).has('models');
    const handler = isIcon ? jsonHandler({}, 503) : openMeteoHandler({ now: new Date() });
    handler(request, response);
  });

  await get(weatherOf(0));

  expect(log()).toContain('Open-Meteo answered with 503');
});

test('providers that have sent 429 are left alone', async () => {
  const { get, requests } = await serverWhoseProviders(tooManyRequests);
  await get(weatherOf(0));
  const callsSoFar = requests.length;

  for (const url of ALL_WEATHER) await get(url);

  expect(requests).toHaveLength(callsSoFar);
});
