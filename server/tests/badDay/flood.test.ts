import { afterEach, describe, expect, test, vi } from 'vitest';

import { busyServer, OTHER_CLIENT, TRACE_OF_A_REQUEST, weatherOf } from './busyServer.ts';

afterEach(() => vi.useRealTimers());

const waitOutTheMinute = () => vi.setSystemTime(Date.now() + 61_000);

describe('a client that floods the server', () => {
  async function floodedServer() {
    const server = await busyServer({ rateLimitPerMinute: 10 });
    await Promise.all(Array.from({ length: 50 }, () => server.get(weatherOf(0))));

    return server;
  }

  test('is told when to come back', async () => {
    const { statusCode, headers } = await (await floodedServer()).get(weatherOf(0));

    expect(statusCode).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('is served again a minute later', async () => {
    const { statusOf } = await floodedServer();

    waitOutTheMinute();

    expect(await statusOf(weatherOf(1))).toBe(200);
  });

  test('does not shut out the others', async () => {
    const { statusOf } = await floodedServer();

    expect(await statusOf(weatherOf(1), OTHER_CLIENT)).toBe(200);
  });

  test('shows in the log, but without its address or turbine', async () => {
    const { log } = await floodedServer();

    expect(log()).toContain('"statusCode":429');
    expect(log()).not.toMatch(TRACE_OF_A_REQUEST);
  });
});

describe('a client that has one page of turbines after another built', () => {
  async function serverAtBuildLimit() {
    const server = await busyServer();
    await server.get('/turbines');
    for (let made = 1; made < 60; made++) await server.get(`/turbines?since=made-up-${made}`);

    return server;
  }

  test('is refused after 60', async () => {
    expect(await (await serverAtBuildLimit()).statusOf('/turbines?since=one-more')).toBe(429);
  });

  test('gets another a minute later', async () => {
    const { statusOf } = await serverAtBuildLimit();

    waitOutTheMinute();

    expect(await statusOf('/turbines?since=one-more')).toBe(200);
  });

  test('leaves the usual pages to the phones that share its address', async () => {
    expect(await (await serverAtBuildLimit()).statusOf('/turbines')).toBe(200);
  });
});

describe('a client that floods the addresses', () => {
  const ADDRESS = '/geocode/reverse?lat=53&lon=9';

  async function floodedServer() {
    const server = await busyServer({ rateLimitPerMinute: 20 });
    await Promise.all(Array.from({ length: 50 }, () => server.get(ADDRESS)));

    return server;
  }

  test('is refused', async () => {
    expect(await (await floodedServer()).statusOf(ADDRESS)).toBe(429);
  });

  test('still gets the weather', async () => {
    expect(await (await floodedServer()).statusOf(weatherOf(0))).toBe(200);
  });

  test('gets an address a minute later', async () => {
    const { statusOf } = await floodedServer();

    waitOutTheMinute();

    expect(await statusOf(ADDRESS)).toBe(200);
  });
});

test('100 phones behind one address all get a page that has yet to be built', async () => {
  const { statusOf } = await busyServer();

  const statuses = await Promise.all(Array.from({ length: 100 }, () => statusOf('/turbines')));

  expect(new Set(statuses)).toEqual(new Set([200]));
});
