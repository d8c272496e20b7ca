import { expect, test } from 'vitest';

import { buildTestServer, openTestPool } from './testServer.ts';
import { createScratchDatabase } from '../../dev/database.ts';

async function serverWithoutDatabase() {
  const database = await createScratchDatabase();
  const server = buildTestServer({ pool: await openTestPool(database.url) });
  await database.drop();

  return server;
}

test('/health is 200 while the database answers', async () => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject('/health')).statusCode).toBe(200);
});

test.each(['/health', '/turbines', '/weather?turbineId=A'])(
  '%s is 503 without the database',
  async (url) => {
    const server = await serverWithoutDatabase();

    expect((await server.inject(url)).statusCode).toBe(503);
  },
);

test('/openapi.json describes the routes', async () => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject('/openapi.json')).json()).toHaveProperty([
    'paths',
    '/weather',
    'get',
  ]);
});

test('a client over the rate limit is told when to come back', async () => {
  const server = buildTestServer({ pool: await openTestPool(), rateLimitPerMinute: 1 });
  await server.inject('/turbines/version');

  const { statusCode, headers } = await server.inject('/turbines/version');

  expect(`${statusCode} ${String(headers['retry-after'])}`).toMatch(/^429 \d+$/);
});

test('the log holds no client address, position or turbine id', async () => {
  const lines: string[] = [];
  const log = {
    level: 'info',
    stream: { write: (line: string) => void lines.push(line) },
  } as const;
  const server = buildTestServer({ pool: await openTestPool(), log });

  for (const url of [
    '/weather?turbineId=SEE123',
    '/weather/SEE123',
    '/poi?lat=53.0421&lon=9&category=fuel',
    '/geocode/reverse?lat=53.0421&lon=9',
  ]) {
    await server.inject({ url, remoteAddress: '203.0.113.9' });
  }

  expect(lines.join()).toMatch(/^(?!.*(SEE123|53\.0421\b|203\.0\.113\.9)).*\/weather/s);
});
