import { MAX_PAGE_SIZE, turbinePageSchema, type TurbinePage } from '@turmlog/contract';
import { expect, test } from 'vitest';

import { aTurbine } from './fixtures/turbine.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { sampleTurbines } from '../../dev/samples/turbines.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';
import type { TurbineFacts } from '../src/db/turbines.ts';

const TWO_PAGES = sampleTurbines(MAX_PAGE_SIZE + 10);
const [A, B, C] = [aTurbine({ id: 'A' }), aTurbine({ id: 'B' }), aTurbine({ id: 'C' })];

const idsOf = (...pages: TurbinePage[]) =>
  pages.flatMap((page) => page.turbines.map(({ id }) => id)).sort();

async function serverWith(turbines: TurbineFacts[]) {
  const pool = await openTestPool();
  const server = buildTestServer({ pool });
  const publish = (next: TurbineFacts[]) => replaceTurbines(pool, next, { allowShrink: true });
  const get = (query: Record<string, string> = {}) => server.inject({ url: '/turbines', query });
  const page = async (query = {}) => turbinePageSchema.parse((await get(query)).json());
  await publish(turbines);

  return { publish, get, page, first: await page() };
}

test.each(['/turbines', '/turbines/version'])('%s is 503 before the first import', async (url) => {
  const server = buildTestServer({ pool: await openTestPool() });

  expect((await server.inject(url)).statusCode).toBe(503);
});

test('a turbine is served with the facts that were imported', async () => {
  const { first } = await serverWith([A]);

  expect(first.turbines).toMatchObject([A]);
});

test('the pages hold every turbine once', async () => {
  const { first, page } = await serverWith(TWO_PAGES);

  const second = await page({ cursor: first.nextCursor });

  expect(idsOf(first, second)).toEqual(TWO_PAGES.map(({ id }) => id).sort());
});

test('a page holds no more than its limit, though the full page is cached', async () => {
  const { page } = await serverWith(TWO_PAGES);

  expect((await page({ limit: '250' })).turbines).toHaveLength(250);
});

test('pages of different sizes hold every turbine once', async () => {
  const { page } = await serverWith(TWO_PAGES);

  const small = await page({ limit: '250' });
  const rest = await page({ cursor: small.nextCursor });

  expect(idsOf(small, rest)).toEqual(TWO_PAGES.map(({ id }) => id).sort());
});

test.each(['249', '4001', 'many'])('a limit of %s is refused', async (limit) => {
  const { get } = await serverWith([A]);

  expect((await get({ limit })).statusCode).toBe(400);
});

test('importing the same turbines again keeps the version', async () => {
  const { first, page, publish } = await serverWith([A, B]);

  await publish([B, A]);

  expect((await page()).datasetVersion).toBe(first.datasetVersion);
});

test('"since" sends only the new and the changed turbines', async () => {
  const { first, page, publish } = await serverWith([A, B]);

  await publish([A, { ...B, hubHeightM: 99 }, C]);

  expect(idsOf(await page({ since: first.datasetVersion }))).toEqual(['B', 'C']);
});

test('"since" names the removed turbines', async () => {
  const { first, page, publish } = await serverWith([A, B]);

  await publish([A]);

  expect(await page({ since: first.datasetVersion })).toMatchObject({
    full: false,
    removedIds: ['B'],
  });
});

test('a version that this database never issued gets a full download', async () => {
  const { page } = await serverWith([A, B]);

  expect(await page({ since: 'from-another-server' })).toMatchObject({ full: true, total: 2 });
});

test('an import in the middle of a download makes its cursor outdated', async () => {
  const { first, get, publish } = await serverWith(TWO_PAGES);

  await publish([...TWO_PAGES, A]);

  expect((await get({ cursor: first.nextCursor ?? '' })).statusCode).toBe(409);
});

test('a garbled cursor is a bad request', async () => {
  const { get } = await serverWith([A]);

  expect((await get({ cursor: 'nonsense' })).statusCode).toBe(400);
});
