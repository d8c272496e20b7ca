import { describe, expect, test, vi } from 'vitest';

import {
  ALL_WEATHER,
  busyServer,
  OTHER_CLIENT,
  TRACE_OF_A_REQUEST,
  weatherOf,
} from './busyServer.ts';
import { sampleProviders } from '../../../dev/samples/providers.ts';
import { ProviderError } from '../../src/providers/ProviderError.ts';

describe('a client that floods the server', () => {
  async function floodedServer() {
    const server = await busyServer({ rateLimitPerMinute: 10 });
    await Promise.all(Array.from({ length: 50 }, () => server.ask(weatherOf(0))));

    return server;
  }

  test('is told when to come back', async () => {
    const { statusCode, headers } = await (await floodedServer()).ask(weatherOf(0));

    expect(statusCode).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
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

describe('a client that walks through every turbine', () => {
  async function walkedServer() {
    const providers = sampleProviders(() => new Date());
    const forecasts = vi.spyOn(providers.weather, 'fetchForecast');
    const warnings = vi.spyOn(providers.warnings, 'fetchWarnings').mockResolvedValue([]);
    const server = await busyServer({ providers, providerCallsPerDay: 2 });
    for (const url of ALL_WEATHER) await server.ask(url);

    return { ...server, forecasts, warnings };
  }

  test('spends no more forecasts than its allowance', async () => {
    expect((await walkedServer()).forecasts).toHaveBeenCalledTimes(2);
  });

  test('has no more than five times as many warnings checked', async () => {
    expect((await walkedServer()).warnings).toHaveBeenCalledTimes(10);
  });

  test('is refused a new place', async () => {
    expect(await (await walkedServer()).statusOf(weatherOf(19))).toBe(429);
  });

  test('still gets the weather that the server has', async () => {
    expect(await (await walkedServer()).statusOf(weatherOf(0))).toBe(200);
  });

  test('does not leave the others with unchecked warnings', async () => {
    const { ask, waitMinutes } = await walkedServer();
    waitMinutes(6);
    await ask(weatherOf(0));

    expect((await ask(weatherOf(0), OTHER_CLIENT)).json()).toHaveProperty(
      'warnings.status',
      'checked',
    );
  });

  test('leaves the others their allowance', async () => {
    expect(await (await walkedServer()).statusOf(weatherOf(19), OTHER_CLIENT)).toBe(200);
  });
});

test('a call that fails is not taken from the allowance', async () => {
  const providers = sampleProviders(() => new Date());
  vi.spyOn(providers.weather, 'fetchForecast').mockRejectedValueOnce(new ProviderError('Down'));
  const { ask, statusOf } = await busyServer({ providers, providerCallsPerDay: 1 });

  await ask(weatherOf(0));

  expect(await statusOf(weatherOf(0))).toBe(200);
});

describe('a client that has one page of turbines after another built', () => {
  async function wornServer() {
    const server = await busyServer();
    await server.ask('/turbines');
    for (let made = 1; made < 300; made++) await server.ask(`/turbines?since=made-up-${made}`);

    return server;
  }

  test('is refused after 300', async () => {
    expect(await (await wornServer()).statusOf('/turbines?since=one-more')).toBe(429);
  });

  test('leaves the usual pages to the phones that share its address', async () => {
    expect(await (await wornServer()).statusOf('/turbines')).toBe(200);
  });
});
