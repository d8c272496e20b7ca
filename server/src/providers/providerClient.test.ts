import { afterEach, expect, test, vi } from 'vitest';

import { providerClient } from './providerClient.ts';
import { localServer } from '../../tests/localServer.ts';

afterEach(() => vi.useRealTimers());

/** How many calls reach a provider that answers 429, when a second call is made after this long. */
async function callsAfter(seconds: number, headers = {}): Promise<number> {
  const { url, requests } = await localServer((_request, response) =>
    response.writeHead(429, headers).end(),
  );
  const ask = providerClient('A provider');
  const call = () => ask({ url, signal: AbortSignal.timeout(5_000) }).catch(() => undefined);

  await call();
  vi.setSystemTime(Date.now() + seconds * 1000);
  await call();

  return requests.length;
}

test('a minute after a 429 the provider is asked again', async () => {
  expect(await callsAfter(61)).toBe(2);
});

test('a longer Retry-After is heeded', async () => {
  expect(await callsAfter(200, { 'retry-after': '300' })).toBe(1);
});

test('no Retry-After keeps the weather away for more than ten minutes', async () => {
  expect(await callsAfter(601, { 'retry-after': '86400' })).toBe(2);
});
