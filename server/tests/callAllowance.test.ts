import { expect, test } from 'vitest';

import { aTurbine } from './fixtures/turbine.ts';
import { answerJson, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';
import { openMeteo } from '../src/providers/openMeteo.ts';

const SPENDER = '192.0.2.1';

async function spendAllowance() {
  const pool = await openTestPool();
  await replaceTurbines(pool, [
    aTurbine({ id: 'North', lat: 54 }),
    aTurbine({ id: 'South', lat: 49 }),
  ]);
  const server = buildTestServer({ pool, providerCallsPerDay: 1 });

  const statusOf = async (turbineId: string, remoteAddress: string) =>
    (await server.inject({ url: '/weather', query: { turbineId }, remoteAddress })).statusCode;
  await statusOf('North', SPENDER);

  return statusOf;
}

test('an address that has spent its allowance is refused a new place', async () => {
  const statusOf = await spendAllowance();

  expect(await statusOf('South', SPENDER)).toBe(429);
});

test('an address that has spent its allowance still gets cached weather', async () => {
  const statusOf = await spendAllowance();

  expect(await statusOf('North', SPENDER)).toBe(200);
});

test('a call that fails costs nothing', async () => {
  const pool = await openTestPool();
  await replaceTurbines(pool, [aTurbine({ id: 'North' })]);
  const { url } = await localServer(answerJson({}, 503));
  const server = buildTestServer({
    pool,
    providerCallsPerDay: 1,
    providers: { weather: openMeteo({ url }) },
  });
  await server.inject('/weather?turbineId=North');

  expect((await server.inject('/weather?turbineId=North')).statusCode).toBe(502);
});

test('another address has an allowance of its own', async () => {
  const statusOf = await spendAllowance();

  expect(await statusOf('South', '192.0.2.2')).toBe(200);
});
