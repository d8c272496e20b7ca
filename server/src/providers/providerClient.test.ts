import { afterEach, expect, test, vi } from 'vitest';

import { providerClient } from './providerClient.ts';
import { localServer } from '../../tests/localServer.ts';

afterEach(() => vi.useRealTimers());

/**
 * Counts the calls that reach a provider that sends 429, when a second call follows after this
 * long.
 */
async function callsAfter(seconds: number, headers = {}): Promise<number> {
  const { url, requests } = await localServer((_request, response) =>
    response.writeHead(429, headers).end(),
  );
  const client = providerClient('A provider');
  const call = () => client({ url, signal: AbortSignal.timeout(5_000) }).catch(() => undefined);

  await call();
  vi.setSystemTime(Date.now() + seconds * 1000);
  await call();

  return requests.length;
}

test('a minute after a 429 the provider is called again', async () => {
  expect(await callsAfter(61)).toBe(2);
});

test('a longer Retry-After is heeded', async () => {
  expect(await callsAfter(200, { 'retry-after': '300' })).toBe(1);
});

test('no Retry-After keeps the weather away for more than ten minutes', async () => {
  expect(await callsAfter(601, { 'retry-after': '86400' })).toBe(2);
});

/** Makes one call for each status, and tells whether another reaches the provider after this long. */
async function isCalledAfter(statuses: number[], seconds: number): Promise<boolean> {
  const { url, requests } = await localServer((request, response) =>
    response.writeHead(Number(request.url?.slice(1))).end(),
  );
  const client = providerClient('A provider');
  const call = (status: number) =>
    client({ url: `${url}/${status}`, signal: AbortSignal.timeout(5_000) }).catch(() => undefined);

  for (const status of statuses) await call(status);
  vi.setSystemTime(Date.now() + seconds * 1000);
  await call(200);

  return requests.length > statuses.length;
}

const failures = (count: number) => Array<number>(count).fill(503);

test('a provider that has failed ten times in a row is left alone', async () => {
  expect(await isCalledAfter(failures(10), 1)).toBe(false);
});

test('half a minute later it is called again', async () => {
  expect(await isCalledAfter(failures(10), 31)).toBe(true);
});

test('failures between good responses are no outage', async () => {
  expect(await isCalledAfter([...failures(9), 200, ...failures(9)], 1)).toBe(true);
});
