import { weatherSchema } from '@turmlog/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { expect, onTestFinished, test } from 'vitest';

import { busyServer, TRACE_OF_A_REQUEST, weatherOf } from './busyServer.ts';
import { databaseProxy } from './databaseProxy.ts';
import { createTestDatabase, openTestPool } from '../testServer.ts';

async function serverWithDatabaseProxy() {
  const database = await databaseProxy(await createTestDatabase());
  const server = await busyServer({ pool: await openTestPool(database.url) });
  onTestFinished(database.cut);

  return { database, ...server };
}

test.each(['/turbines/version', '/turbines'])(
  'without the database, %s still gives its last response',
  async (url) => {
    const { database, get, waitMinutes } = await serverWithDatabaseProxy();
    const { body } = await get(url);

    database.cut();
    waitMinutes(90);

    expect(await get(url)).toMatchObject({ statusCode: 200, body });
  },
);

test.each(['/health', '/turbines', weatherOf(1), '/poi?lat=53&lon=9&category=fuel'])(
  'without the database and a last response, %s is 503',
  async (url) => {
    const { database, statusOf } = await serverWithDatabaseProxy();

    database.cut();

    expect(await statusOf(url)).toBe(503);
  },
);

test.each([
  ['is away', 'cut'],
  ['hangs', 'stall'],
] as const)(
  'while the database %s, a known turbine’s warnings are still checked',
  async (_name, fault) => {
    const { database, get, waitMinutes } = await serverWithDatabaseProxy();
    const lastCheck = async () =>
      weatherSchema.parse((await get(weatherOf(1))).json()).warnings.checkedAt ?? '';
    const before = await lastCheck();

    database[fault]();
    waitMinutes(90);

    expect(differenceInMinutes(await lastCheck(), before)).toBe(90);
  },
);

test('the news needs no database', async () => {
  const { database, statusOf } = await serverWithDatabaseProxy();

  database.cut();

  expect(await statusOf('/news')).toBe(200);
});

test.each(['/health', '/turbines', weatherOf(1), '/news'])(
  'when the database is back, %s works again without a restart',
  async (url) => {
    const { database, get, statusOf } = await serverWithDatabaseProxy();
    database.cut();
    await get(url);

    database.restore();

    expect(await statusOf(url)).toBe(200);
  },
);

test('the log reports a lost database, but not who requested what', async () => {
  const { database, get, log } = await serverWithDatabaseProxy();

  database.cut();
  await get(weatherOf(1));
  await get('/poi?lat=53.0421&lon=9&category=fuel');
  await get('/geocode/reverse?lat=53.0421&lon=9');

  expect(log()).toContain('The database is unavailable');
  expect(log()).not.toMatch(TRACE_OF_A_REQUEST);
});
