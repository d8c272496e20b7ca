import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import path from 'node:path';

import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { createApi } from '../src/services/api';
import type { Api } from '../src/types/api';

const STAND_IN = path.join(__dirname, '../../dev/stand-in-api/main.ts');

let standIn: ChildProcessWithoutNullStreams;
let url: string;
let api: Api;
let requestCount: number;

const countRequest = () => requestCount++;
const setFault = (fault: string) => fetch(`${url}/dev/fault/${fault}`, { method: 'PUT' });

beforeAll(async () => {
  standIn = spawn(process.execPath, [STAND_IN]);
  url = String(await once(standIn.stdout, 'data')).trim();
  api = createApi(url, { timeoutMillis: 1500, firstBackoffMillis: 1 });
  subscribe('http.client.request.start', countRequest);
});

afterAll(() => {
  unsubscribe('http.client.request.start', countRequest);
  standIn.kill();
});

beforeEach(async () => {
  await setFault('normal');
  requestCount = 0;
});

test('the client reads a page of turbines', async () => {
  expect(await api.getTurbinePage({})).toMatchObject({ total: 100, nextCursor: null });
});

test.each(['delay', '503', 'drop'])(
  'on "%s" the client tries three times and gives up',
  async (fault) => {
    await setFault(fault);

    await expect(api.getDatasetVersion()).rejects.toThrow();

    expect(requestCount).toBe(3);
  },
);

test('a refusal is not tried again', async () => {
  await expect(api.getWeather('unknown')).rejects.toThrow('404');

  expect(requestCount).toBe(1);
});

test('the client reads the time at which the server sent the weather', async () => {
  const page = await api.getTurbinePage({});
  const [turbine] = page === 'outdatedCursor' ? [] : page.turbines;

  const { weather, sentAt } = await api.getWeather(turbine?.id ?? '');

  expect(differenceInMinutes(sentAt, weather.snapshot.fetchedAt)).toBe(0);
});

test('the client reads the places of a category', async () => {
  expect(await api.getPlaces({ lat: 52, lon: 10 }, 'food')).not.toHaveLength(0);
});

test('the client reads an address', async () => {
  expect((await api.getAddress({ lat: 52, lon: 10 })).address).toContain('Musterstadt');
});

test('the client reads the news', async () => {
  expect(await api.getNews()).toContainEqual(expect.objectContaining({ source: 'Sample data' }));
});
