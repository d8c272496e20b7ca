import { subDays } from 'date-fns/subDays';
import { describe, expect, test } from 'vitest';

import {
  ALL_NULL,
  openMeteoHandler,
  requestedLatitudes,
  NOON,
  NOON_ROW,
} from './fixtures/openMeteo.ts';
import { FARM, weatherServer } from './weatherServer.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';

test('the snapshot has the gust at the turbine’s own hub', async () => {
  const { weatherOf } = await weatherServer();

  expect((await weatherOf('A')).snapshot.gustHubMs).toBeCloseTo(16.9, 1);
});

test('an unknown hub height is taken as 100 m and marked', async () => {
  const { weatherOf } = await weatherServer();

  expect(await weatherOf('B')).toMatchObject({ hubHeightM: 100, hubHeightEstimated: true });
});

test('the hours cover 14 days from Berlin’s midnight', async () => {
  const { weatherOf } = await weatherServer();

  const { hours } = await weatherOf('A');

  expect([hours.at(0)?.time, hours.at(-1)?.time]).toEqual([
    '2027-01-06T23:00:00.000Z',
    '2027-01-20T22:00:00.000Z',
  ]);
});

test('the snapshot is no calmer than this hour', async () => {
  const { weatherOf } = await weatherServer({
    openMeteo: openMeteoHandler({ rows: { [NOON_ROW + 1]: { wind_gusts_10m: 20 } } }),
  });

  expect((await weatherOf('A')).snapshot.gustMs).toBe(20);
});

test('the turbines of a cell share one call for ten minutes', async () => {
  const { waitMinutes, forecastCalls, get } = await weatherServer();
  await get('A');

  waitMinutes(9);
  await get('B');

  expect(requestedLatitudes(forecastCalls)).toHaveLength(1);
});

test('after ten minutes the provider is called again', async () => {
  const { world, waitMinutes, weatherOf } = await weatherServer();
  await weatherOf('A');

  waitMinutes(11);

  expect((await weatherOf('A')).snapshot.fetchedAt).toBe(world.now.toISOString());
});

test('a cell’s forecast is fetched at a turbine’s position', async () => {
  const { get, forecastCalls } = await weatherServer();

  await get('A');

  expect(forecastCalls[0]?.url).toContain('latitude=54.512&longitude=9.013&');
});

test('another server on the same database calls no provider again', async () => {
  const { get, pool } = await weatherServer();
  await get('A');
  await expect.poll(() => pool.query('SELECT FROM provider_answers')).toHaveProperty('rowCount', 2);
  const other = await weatherServer({}, pool);

  await other.weatherOf('A');

  expect([...other.forecastCalls, ...other.warningCalls]).toHaveLength(0);
});

describe.each([
  ['days old', openMeteoHandler({ now: subDays(NOON, 3) })],
  ['all null', openMeteoHandler({ always: ALL_NULL })],
])('a response that is %s', (_name, openMeteo) => {
  test('does not go out', async () => {
    const { weatherOf } = await weatherServer({ openMeteo });

    expect((await weatherOf('A')).hasForecast).toBe(false);
  });

  test('does not replace a good one', async () => {
    const { world, waitMinutes, weatherOf } = await weatherServer();
    const { snapshot } = await weatherOf('A');

    waitMinutes(11);
    world.openMeteo = openMeteo;

    expect((await weatherOf('A')).snapshot).toEqual(snapshot);
  });
});

test('a changed hub height reaches the weather after a minute', async () => {
  const { pool, waitMinutes, weatherOf } = await weatherServer();
  await weatherOf('A');

  await replaceTurbines(
    pool,
    FARM.map((turbine) => ({ ...turbine, hubHeightM: 166 })),
  );
  waitMinutes(1.1);

  expect((await weatherOf('A')).hubHeightM).toBe(166);
});

test('a cached response goes out with the present time in its Date header', async () => {
  const { get, waitMinutes } = await weatherServer();
  await get('A');

  waitMinutes(3);

  expect((await get('A')).headers.date).toBe('Thu, 07 Jan 2027 11:03:00 GMT');
});

test('no HTTP cache may keep the weather', async () => {
  const { get } = await weatherServer();

  expect((await get('A')).headers['cache-control']).toBe('no-store');
});

test.each([
  ['SEE404', 404],
  ['', 400],
  ["'; --", 400],
])('the turbine id "%s" gets %i', async (turbineId, status) => {
  const { get } = await weatherServer();

  expect((await get(turbineId)).statusCode).toBe(status);
});
