import { PLACE_CATEGORIES, placesSchema } from '@turmlog/contract';
import { expect, test } from 'vitest';

import { buildTestServer, openTestPool } from './testServer.ts';
import { nearestByBruteForce, samplePlaces } from '../../dev/samples/places.ts';
import type { PlaceFacts } from '../src/db/places.ts';
import { replacePlaces } from '../src/db/replacePlaces.ts';

const FUEL_HERE = '/poi?lat=53&lon=9&category=fuel';

function aStation(id: string, lat: number, lon: number): PlaceFacts {
  return { id, category: 'fuel', name: null, lat, lon, phone: null, openingHours: null };
}

async function serverWith(places: PlaceFacts[]) {
  const pool = await openTestPool();
  await replacePlaces(pool, places);

  return buildTestServer({ pool });
}

test.each([
  ['the country', 1],
  ['a city', 0.1],
])('in %s, the nearest 20 are those that a brute-force search finds', async (_area, degrees) => {
  const places = samplePlaces(3000, ({ number }) => ({
    lat: number.float({ min: 53, max: 53 + degrees }),
    lon: number.float({ min: 8, max: 8 + 2 * degrees }),
  }));
  const server = await serverWith(places);

  for (const { lat, lon } of places.slice(0, 20)) {
    for (const category of PLACE_CATEGORIES) {
      const response = await server.inject(`/poi?lat=${lat}&lon=${lon}&category=${category}`);
      const expected = nearestByBruteForce(places, { lat, lon, category, radiusKm: 25, limit: 20 });

      expect(placesSchema.parse(response.json()).map(({ id }) => id)).toEqual(
        expected.map(({ id }) => id),
      );
    }
  }
});

test('the reach is a circle of 25 km', async () => {
  const server = await serverWith([
    aStation('north', 53.224, 9),
    aStation('east', 53, 9.373),
    aStation('further north', 53.226, 9),
    aStation('corner', 53.2, 9.33),
  ]);

  expect((await server.inject(FUEL_HERE)).json()).toMatchObject([
    { id: 'north', distanceKm: 24.908 },
    { id: 'east', distanceKm: 24.961 },
  ]);
});

test.each(['radiusKm=5', 'limit=1'])('%s narrows the response', async (parameter) => {
  const server = await serverWith([aStation('far', 53.1, 9), aStation('near', 53.01, 9)]);

  expect((await server.inject(`${FUEL_HERE}&${parameter}`)).json()).toMatchObject([{ id: 'near' }]);
});

test('nothing in reach is an empty list', async () => {
  const server = await serverWith([aStation('in Bavaria', 48, 11)]);

  expect((await server.inject(FUEL_HERE)).json()).toEqual([]);
});

test('a server with no places imported responds with an error', async () => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject(FUEL_HERE)).statusCode).toBe(503);
});

test('a category that the import did not cover is an error too', async () => {
  const server = await serverWith([aStation('here', 53, 9)]);

  expect((await server.inject('/poi?lat=53&lon=9&category=hospital')).statusCode).toBe(503);
});

test.each([
  ['lat', ''],
  ['lat', '53,1'],
  ['lon', '181'],
  ['category', 'bar'],
  ['radiusKm', '26'],
  ['limit', '21'],
])('%s=%s is refused by name', async (name, value) => {
  const server = buildTestServer({ pool: await openTestPool() });
  const query = { lat: '53', lon: '9', category: 'fuel', [name]: value };

  const { statusCode, body } = await server.inject({ url: '/poi', query });

  expect(statusCode).toBe(400);
  expect(body).toContain(name);
});
