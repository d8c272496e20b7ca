import { once } from 'node:events';
import type { RequestListener } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '../../../dev/server/serverProcess.ts';
import { replaceTurbines } from '../../src/db/replaceTurbines.ts';
import { answerForecasts, latitudesAsked } from '../fixtures/openMeteo.ts';
import { aTurbine } from '../fixtures/turbine.ts';
import { answerJson, holdBack, localServer } from '../localServer.ts';
import { createTestDatabase, openTestPool } from '../testServer.ts';

/** The ten turbines stand in two weather cells. */
const FARM = Array.from({ length: 10 }, (_, index) =>
  aTurbine({ id: `T${index}`, lat: 54.5 + index * 0.006 }),
);

/** Starts the processes at once on an empty database, and then imports the farm. */
async function startProcesses(count: number, answerForecast: RequestListener) {
  const openMeteo = await localServer(answerForecast);
  const settings = {
    DATABASE_URL: await createTestDatabase(),
    OPEN_METEO_URL: openMeteo.url,
    BRIGHT_SKY_URL: (await localServer(answerJson({ alerts: [] }))).url,
  };

  const servers = await Promise.all(
    Array.from({ length: count }, () => startServerProcess(settings)),
  );
  onTestFinished(() => servers.forEach(({ child }) => child.kill('SIGKILL')));
  await replaceTurbines(await openTestPool(settings.DATABASE_URL), FARM);

  const askEach = (path: string) =>
    Promise.all(servers.map(async ({ url }) => (await fetch(url + path)).status));
  return { servers, askEach, calls: openMeteo.requests };
}

test('two processes start on an empty database at once', async () => {
  const { askEach } = await startProcesses(2, answerJson({}));

  expect(await askEach('/turbines/version')).toEqual([200, 200]);
});

test('200 requests for a farm make each of two processes ask for a cell at most once', async () => {
  const { askEach, calls } = await startProcesses(2, answerForecasts({ now: new Date() }));

  const asked = Array.from({ length: 100 }, (_, index) =>
    askEach(`/weather?turbineId=T${index % 10}`),
  );
  const answered = (await Promise.all(asked)).flat().filter((status) => status === 200);

  expect(answered).toHaveLength(200);
  expect(latitudesAsked(calls).flat().length).toBeLessThanOrEqual(4);
});

test('a process that is told to stop finishes the request in hand', async () => {
  const { answer, release } = holdBack(answerForecasts({ now: new Date() }));
  const { servers, askEach, calls } = await startProcesses(1, answer);
  const statuses = askEach('/weather?turbineId=T1');
  await expect.poll(() => calls, { timeout: 10_000 }).toHaveLength(2);

  const exits = servers.map(({ child }) => once(child, 'exit'));
  servers.forEach(({ child }) => child.kill('SIGTERM'));
  await expect.poll(() => askEach('/health').catch(() => 'closed')).not.toEqual([200]);
  release();
  await Promise.all(exits);

  expect(await statuses).toEqual([200]);
});
