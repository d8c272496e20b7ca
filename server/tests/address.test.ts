import type { RequestListener } from 'node:http';

import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';

import { jsonHandler, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import type { ServerOptions } from '../src/buildServer.ts';
import { photon } from '../src/providers/photon.ts';

const HERE = '/geocode/reverse?lat=53.91&lon=9.12';
const TOWN = { postcode: '25524', city: 'Itzehoe' };

function addressHandler(properties: object): RequestListener {
  return jsonHandler({ type: 'FeatureCollection', features: [{ type: 'Feature', properties }] });
}

async function withPhoton(handler: RequestListener, options: Partial<ServerOptions> = {}) {
  const { url, requests } = await localServer(handler);
  const providers = { geocoder: photon(url) };

  return {
    server: buildTestServer({ ...options, pool: await openTestPool(), providers }),
    requests,
  };
}

test('Photon is called in German for the nearest find within 3 km', async () => {
  const { server, requests } = await withPhoton(addressHandler(TOWN));

  await server.inject(HERE);

  expect(requests[0]?.url).toBe('/reverse?lat=53.91&lon=9.12&lang=de&limit=1&radius=3');
});

test.each([
  [{ type: 'house', street: 'Mühlenweg', housenumber: '4', ...TOWN }, 'Mühlenweg 4, 25524 Itzehoe'],
  [{ type: 'house', name: 'Sparkasse', street: 'Markt', ...TOWN }, 'Markt, 25524 Itzehoe'],
  [{ type: 'street', name: 'Moorweg', ...TOWN }, 'Moorweg, 25524 Itzehoe'],
  [{ type: 'house', name: 'WEA 3', district: 'Edendorf', ...TOWN }, '25524 Itzehoe (Edendorf)'],
  [{ type: 'city', name: 'Itzehoe' }, 'Itzehoe'],
  [{ type: 'street', name: 'Feldweg' }, null],
])('%j reads %j', async (properties, address) => {
  const { server } = await withPhoton(addressHandler(properties));

  expect((await server.inject(HERE)).json()).toEqual({ address });
});

test('there is no address where Photon finds nothing', async () => {
  const { server } = await withPhoton(jsonHandler({ features: [] }));

  expect((await server.inject(HERE)).json()).toEqual({ address: null });
});

test('there is no address without a geocoder', async () => {
  const server = buildTestServer({ pool: await openTestPool(), providers: { geocoder: null } });

  expect((await server.inject(HERE)).json()).toEqual({ address: null });
});

test('Photon is called once for a position', async () => {
  const { server, requests } = await withPhoton(addressHandler(TOWN));

  await server.inject(HERE);
  await server.inject(HERE);

  expect(requests).toHaveLength(1);
});

test.each([
  ['refuses', jsonHandler({}, 429)],
  ['sends something else', jsonHandler({ message: 'Hello' })],
])('when Photon %s, that is an error and not a missing address', async (_fault, handler) => {
  const { server } = await withPhoton(handler);

  expect((await server.inject(HERE)).statusCode).toBe(502);
});

test('an old address is sent while Photon is down', async () => {
  let now = new Date();
  let handler = addressHandler(TOWN);
  const { server } = await withPhoton((...call) => handler(...call), { now: () => now });
  await server.inject(HERE);

  now = addDays(now, 100);
  handler = jsonHandler({}, 503);

  expect((await server.inject(HERE)).json()).toEqual({ address: '25524 Itzehoe' });
});

test('a client gets a twentieth of the rate limit in addresses', async () => {
  const { server } = await withPhoton(addressHandler(TOWN), { rateLimitPerMinute: 20 });
  await server.inject(HERE);

  expect((await server.inject('/geocode/reverse?lat=50&lon=9')).statusCode).toBe(429);
});
