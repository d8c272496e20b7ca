import { text } from 'node:stream/consumers';

import { placesSchema, type Place, type PlaceCategory } from '@turmlog/contract';
import type { Pool } from 'pg';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { aFuelStation, HERE, TIMEOUT_REMARK } from './fixtures/overpass.ts';
import { jsonHandler, localServer } from './localServer.ts';
import { tempFile } from './tempFile.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { describeImport, type ImportOptions } from '../src/importReport.ts';
import { startScheduledImports } from '../src/jobs/scheduledImports.ts';
import { importPlaces } from '../src/places/importPlaces.ts';
import { overpassFile } from '../src/places/overpassFile.ts';
import type { OsmElement } from '../src/places/overpassResponse.ts';
import { overpass } from '../src/providers/overpass.ts';

let pool: Pool;

beforeEach(async () => {
  pool = await openTestPool();
});

async function importText(body: string | Buffer, options?: ImportOptions) {
  return importPlaces(pool, overpassFile(await tempFile(body)), options);
}

function importElements(elements: OsmElement[], options?: ImportOptions) {
  return importText(JSON.stringify({ elements }), options);
}

async function fetchPlaces(category: PlaceCategory = 'fuel'): Promise<Place[]> {
  const url = `/poi?lat=${HERE.lat}&lon=${HERE.lon}&category=${category}`;

  return placesSchema.parse((await buildTestServer({ pool }).inject(url)).json());
}

describe('a saved response', () => {
  test('a building lies at its centre', async () => {
    await importElements([{ type: 'way', id: 7, center: HERE, tags: { amenity: 'hospital' } }]);

    expect(await fetchPlaces('hospital')).toMatchObject([{ id: 'way/7', ...HERE }]);
  });

  test('a node and a way with the same number are two places', async () => {
    await importElements([aFuelStation(), { ...aFuelStation(), type: 'way' }]);

    expect(await fetchPlaces()).toHaveLength(2);
  });

  test('a place can be in two categories', async () => {
    await importElements([aFuelStation({ name: 'Autohof', tourism: 'motel' })]);

    expect([...(await fetchPlaces('fuel')), ...(await fetchPlaces('hotel'))]).toMatchObject([
      { name: 'Autohof' },
      { name: 'Autohof' },
    ]);
  });

  test.each<[OsmElement['tags'], Partial<Place>]>([
    [{ brand: 'Nordöl', operator: 'Meier KG' }, { name: 'Nordöl' }],
    [{ operator: 'Meier KG' }, { name: 'Meier KG' }],
    [{ 'contact:phone': '+49 421 1234' }, { phone: '+49 421 1234' }],
    [{ mobile: '0171 5678' }, { phone: '0171 5678' }],
    [{ mobile: '0171 5678', phone: '0421 1234' }, { phone: '0421 1234' }],
    [{ phone: '0421/1234; 0171/5678' }, { phone: '0421/1234' }],
    [{ opening_hours: '24/7' }, { openingHours: '24/7' }],
    [{ name: ' ' }, { name: null, phone: null, openingHours: null }],
  ])('the tags %j give %j', async (tags, place) => {
    await importElements([aFuelStation(tags)]);

    expect(await fetchPlaces()).toMatchObject([place]);
  });

  test('the counts say what changed, and what was skipped and why', async () => {
    await importElements([1, 2, 3].map((id) => aFuelStation({}, id)));

    const report = await importElements(
      [
        aFuelStation({}, 1),
        aFuelStation({ name: 'Renamed' }, 2),
        { type: 'way', id: 4, center: HERE, tags: { amenity: 'fuel' } },
        aFuelStation({ amenity: 'bench' }, 5),
        { type: 'way', id: 6, tags: { amenity: 'fuel' } },
      ],
      { allowShrink: true },
    );

    expect(describeImport(report)).toBe(
      '3 places: 1 added, 1 changed, 1 removed, 2 skipped (1 in no category, 1 without a position).',
    );
  });

  test('one that lacks a small category is refused', async () => {
    const stations = Array.from({ length: 20 }, (_, id) => aFuelStation({}, id));
    await importElements([...stations, aFuelStation({ amenity: 'hospital' }, 20)]);

    await expect(importElements(stations)).rejects.toThrow('most places of: hospital');
  });

  const newer = JSON.stringify({ elements: [aFuelStation({ name: 'Tankstelle Süd' })] });

  test.each([
    [
      'a timeout remark',
      JSON.stringify({ elements: [aFuelStation({})], remark: TIMEOUT_REMARK }),
      'timed out',
    ],
    ['its end missing', newer.slice(0, -1), 'cut off'],
    ['nothing in it', '', 'empty'],
    ['an error page', '<html>Too many requests</html>', 'not JSON'],
    ['another encoding', Buffer.from(newer, 'latin1'), 'UTF-8'],
    ['other JSON', '{"features":[]}', 'not an Overpass answer'],
    [
      'no centres',
      JSON.stringify({
        elements: [aFuelStation(), { type: 'way', id: 2, tags: { amenity: 'hospital' } }],
      }),
      'out center',
    ],
    ['no places', '{"elements":[]}', 'no places'],
    [
      'too few of the old places',
      JSON.stringify({ elements: [aFuelStation({}, 2)] }),
      '--allow-shrink',
    ],
  ])('one with %s is refused, and the old places stay', async (_fault, body, cause) => {
    await importElements([aFuelStation({ name: 'Old' })]);

    await expect(importText(body)).rejects.toThrow(cause);
    expect(await fetchPlaces()).toMatchObject([{ name: 'Old' }]);
  });
});

describe('an Overpass server', () => {
  const stationHandler = jsonHandler({ elements: [aFuelStation({ name: 'New' })] });

  test('is called for each of 16 states and 5 categories, with the centres of buildings', async () => {
    const queries = new Set<string | null>();
    const { url } = await localServer((request, response) => {
      void text(request).then((form) => {
        queries.add(new URLSearchParams(form).get('data'));
        stationHandler(request, response);
      });
    });

    await importPlaces(pool, overpass(url));

    expect(queries.size).toBe(80);
    expect(queries).toContain(
      '[out:json][timeout:600];area["ISO3166-2"="DE-SH"]->.state;(nwr["amenity"="fuel"](area.state););out center;',
    );
  });

  test('may send a place for several states', async () => {
    const { url } = await localServer(stationHandler);

    expect(await importPlaces(pool, overpass(url))).toMatchObject({ total: 1 });
  });

  test.each([
    ['times out', jsonHandler({ elements: [aFuelStation()], remark: TIMEOUT_REMARK }), 'timed out'],
    ['refuses', jsonHandler({}, 429), 'answered with 429'],
    ['finds nothing', jsonHandler({ elements: [] }), 'found nothing'],
  ])('that %s halfway leaves the old places', async (_fault, fail, cause) => {
    await importElements([aFuelStation({ name: 'Old' })]);
    const { url, requests } = await localServer((request, response) =>
      (requests.length >= 40 ? fail : stationHandler)(request, response),
    );

    await expect(importPlaces(pool, overpass(url, { retryDelayMillis: 1 }))).rejects.toThrow(cause);
    expect(await fetchPlaces()).toMatchObject([{ name: 'Old' }]);
  });

  test('that is busy for a moment is called again', async () => {
    const { url, requests } = await localServer((request, response) =>
      (requests.length === 40 ? jsonHandler({}, 429) : stationHandler)(request, response),
    );

    expect(await importPlaces(pool, overpass(url, { retryDelayMillis: 1 }))).toMatchObject({
      total: 1,
    });
  });

  test('is called at once by a server that has no places', async () => {
    const { url } = await localServer(stationHandler);
    const log = { info: vi.fn(), error: vi.fn() };

    const imports = await startScheduledImports({
      pool,
      registerPageUrl: url,
      overpassUrl: url,
      log,
    });
    onTestFinished(imports.stop);
    await vi.waitUntil(() => log.info.mock.lastCall, 15_000);

    expect(await fetchPlaces()).toMatchObject([{ name: 'New' }]);
  });
});
