import { weatherSchema } from '@turmlog/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';

import { anAlert } from './fixtures/brightSky.ts';
import { NOON } from './fixtures/openMeteo.ts';
import { aTurbine } from './fixtures/turbine.ts';
import { answerJson, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';
import { brightSky } from '../src/providers/brightSky.ts';

async function setUp(firstAnswer = answerJson({ alerts: [anAlert()] })) {
  const world = { now: NOON, answer: firstAnswer };
  const { url, requests } = await localServer((...exchange) => world.answer(...exchange));
  const pool = await openTestPool();
  await replaceTurbines(pool, [aTurbine({ id: 'A' })]);

  const server = buildTestServer({
    pool,
    providers: { warnings: brightSky({ url }) },
    now: () => world.now,
  });
  const warnings = async () =>
    weatherSchema.parse((await server.inject('/weather?turbineId=A')).json()).warnings;

  return { world, requests, warnings };
}

test('the weather carries the official warnings', async () => {
  const { warnings } = await setUp();

  expect(await warnings()).toMatchObject({ status: 'checked', items: [{ id: 'fog-1' }] });
});

test('warnings are asked for at the turbine’s own position', async () => {
  const { warnings, requests } = await setUp();

  await warnings();

  expect(requests[0]?.url).toBe('/alerts?lat=54.512&lon=9.013');
});

test('an expired warning is dropped', async () => {
  const { warnings } = await setUp(
    answerJson({ alerts: [anAlert({ expires: '2027-01-07T10:59:00Z' })] }),
  );

  expect((await warnings()).items).toEqual([]);
});

test('failing warnings do not take the weather with them', async () => {
  const { warnings } = await setUp(answerJson({}, 503));

  expect(await warnings()).toEqual({ status: 'unavailable', checkedAt: null, items: [] });
});

test('after a failure, the last known warnings go out as unchecked', async () => {
  const { world, warnings } = await setUp();
  await warnings();

  world.now = addMinutes(NOON, 6);
  world.answer = answerJson({}, 503);

  expect(await warnings()).toMatchObject({ status: 'unavailable', items: [{ id: 'fog-1' }] });
});
