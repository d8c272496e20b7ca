import { expect, test } from 'vitest';

import { buildTestServer, openTestPool } from './testServer.ts';

test('/health is 200 while the database responds', async () => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject('/health')).statusCode).toBe(200);
});

test('/openapi.json describes the routes', async () => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject('/openapi.json')).json()).toHaveProperty([
    'paths',
    '/weather',
    'get',
  ]);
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
