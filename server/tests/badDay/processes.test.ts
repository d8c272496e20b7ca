import { once } from 'node:events';
import type { RequestListener } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '../../../dev/server/serverProcess.ts';
import { replaceTurbines } from '../../src/db/replaceTurbines.ts';
import { openMeteoHandler, requestedLatitudes } from '../fixtures/openMeteo.ts';
import { aTurbine } from '../fixtures/turbine.ts';
import { jsonHandler, holdBack, localServer } from '../localServer.ts';
import { createTestDatabase, openTestPool } from '../testServer.ts';

/** The ten turbines stand in two weather cells. */
const FARM = Array.from({ length: 10 }, (_, index) =>
  aTurbine({ id: `T${index}`, lat: 54.5 + index * 0.006 }),
);

/** Starts the processes at once on an empty database, and then imports the farm. */
async function startProcesses(count: number, forecastHandler: RequestListener) {
  const openMeteo = await localServer(forecastHandler);
  const settings = {
    DATABASE_URL: await createTestDatabase(),
    OPEN_METEO_URL: openMeteo.url,
    BRIGHT_SKY_URL: (await localServer(jsonHandler({ alerts: [] }))).url,
  };

  const servers = await Promise.all(
    Array.from({ length: count }, () => startServerProcess(settings)),
  );
  onTestFinished(() => servers.forEach(({ child }) => child.kill('SIGKILL')));
  await replaceTurbines(await openTestPool(settings.DATABASE_URL), FARM);

  const fetchFromEach = (path: string) =>
    Promise.all(servers.map(async ({ url }) => (await fetch(url + path)).status));
  return { servers, fetchFromEach, calls: openMeteo.requests };
}

test('two processes start on an empty database at once', async () => {
  const { fetchFromEach } = await startProcesses(2, jsonHandler({}));

  expect(await fetchFromEach('/turbines/version')).toEqual([200, 200]);
});

test('200 requests for a farm make each of two processes fetch a cell at most once', async () => {
  const { fetchFromEach, calls } = await startProcesses(2, openMeteoHandler({ now: new Date() }));

  const requests = Array.from({ length: 100 }, (_, index) =>
    fetchFromEach(`/weather?turbineId=T${index % 10}`),
  );
  const successes = (await Promise.all(requests)).flat().filter((status) => status === 200);

  expect(successes).toHaveLength(200);
  expect(requestedLatitudes(calls).flat().length).toBeLessThanOrEqual(4);
});

test('a process that is told to stop finishes the request in hand', async () => {
  const { handler, release } = holdBack(openMeteoHandler({ now: new Date() }));
  const { servers, fetchFromEach, calls } = await startProcesses(1, handler);
  const statuses = fetchFromEach('/weather?turbineId=T1');
  await expect.poll(() => calls, { timeout: 10_000 }).toHaveLength(2);

  const exits = servers.map(({ child }) => once(child, 'exit'));
  servers.forEach(({ child }) => child.kill('SIGTERM'));
  await expect.poll(() => fetchFromEach('/health').catch(() => 'closed')).not.toEqual([200]);
  release();
  await Promise.all(exits);

  expect(await statuses).toEqual([200]);
});
