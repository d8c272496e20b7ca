import { weatherSchema } from '@turmlog/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';

import { anOpenMeteoAnswer, NOON, NOON_ROW } from './fixtures/openMeteo.ts';
import { aTurbine } from './fixtures/turbine.ts';
import { answerJson, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';
import { openMeteo } from '../src/providers/openMeteo.ts';

const FARM = [aTurbine({ id: 'A' }), aTurbine({ id: 'B', lat: 54.515, hubHeightM: null })];

async function setUp(firstAnswer = answerJson(anOpenMeteoAnswer())) {
  const world = { now: NOON, answer: firstAnswer };
  const { url, requests } = await localServer((...exchange) => world.answer(...exchange));
  const pool = await openTestPool();
  await replaceTurbines(pool, FARM);

  const server = buildTestServer({
    pool,
    providers: { weather: openMeteo({ url }) },
    now: () => world.now,
  });
  const ask = (turbineId: string) => server.inject({ url: '/weather', query: { turbineId } });
  const weatherOf = async (turbineId: string) => weatherSchema.parse((await ask(turbineId)).json());

  return { world, requests, ask, weatherOf };
}

test('the snapshot has the gust at the turbine’s own hub', async () => {
  const { weatherOf } = await setUp();

  expect((await weatherOf('A')).snapshot.gustHubMs).toBeCloseTo(16.9, 1);
});

test('an unknown hub height is taken as 100 m and marked', async () => {
  const { weatherOf } = await setUp();

  expect(await weatherOf('B')).toMatchObject({ hubHeightM: 100, hubHeightEstimated: true });
});

test('the hours cover 14 days from Berlin’s midnight', async () => {
  const { weatherOf } = await setUp();

  const { hours } = await weatherOf('A');

  expect([hours.at(0)?.time, hours.at(-1)?.time]).toEqual([
    '2027-01-06T23:00:00.000Z',
    '2027-01-20T22:00:00.000Z',
  ]);
});

test('the snapshot is no calmer than this hour', async () => {
  const { weatherOf } = await setUp(
    answerJson(anOpenMeteoAnswer({ rows: { [NOON_ROW + 1]: { wind_gusts_10m: 20 } } })),
  );

  expect((await weatherOf('A')).snapshot.gustMs).toBe(20);
});

test('the turbines of a cell share one call for ten minutes', async () => {
  const { world, requests, ask } = await setUp();
  await ask('A');

  world.now = addMinutes(NOON, 9);
  await ask('B');

  expect(requests).toHaveLength(1);
});

test('after ten minutes the provider is asked again', async () => {
  const { world, weatherOf } = await setUp();
  await weatherOf('A');

  world.now = addMinutes(NOON, 11);

  expect((await weatherOf('A')).snapshot.fetchedAt).toBe(world.now.toISOString());
});

test.each([
  ['SEE404', 404],
  ['', 400],
  ["'; --", 400],
])('the turbine id "%s" gets %i', async (turbineId, status) => {
  const { ask } = await setUp();

  expect((await ask(turbineId)).statusCode).toBe(status);
});
