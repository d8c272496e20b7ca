import type { RequestListener } from 'node:http';

import { describe, expect, test } from 'vitest';

import { anAlert } from './fixtures/brightSky.ts';
import { openMeteoHandler, NOON } from './fixtures/openMeteo.ts';
import { jsonHandler } from './localServer.ts';
import { weatherServer } from './weatherServer.ts';

const down = jsonHandler({}, 503);
const alertsHandler = (...alerts: object[]) => jsonHandler({ alerts: alerts.map(anAlert) });
const BLACK_ICE = { event_code: 85, expires: '2027-01-07T12:00:00.000Z' };

async function warningsAfter(alert: object, minutes: number, next: RequestListener) {
  const { world, weatherOf, waitMinutes } = await weatherServer({
    brightSky: alertsHandler(alert),
  });
  await weatherOf('A');

  waitMinutes(minutes);
  world.brightSky = next;
  return (await weatherOf('A')).warnings;
}

describe('without any forecast', () => {
  test('a warning goes out with unknown figures', async () => {
    const brightSky = alertsHandler({ event_code: 31 });
    const { weatherOf } = await weatherServer({ openMeteo: down, brightSky });

    expect(await weatherOf('A')).toMatchObject({
      hasForecast: false,
      snapshot: { gustHubMs: null, thunder: null, icing: 'unknown' },
      warnings: { status: 'checked', items: [{ thunderstorm: true }] },
    });
  });

  test.each([
    ['no warning', alertsHandler()],
    ['only an ended warning', alertsHandler({ ...BLACK_ICE, expires: '2027-01-07T10:00:00Z' })],
  ])('%s is 502', async (_name, brightSky) => {
    const { get } = await weatherServer({ openMeteo: down, brightSky });

    expect((await get('A')).statusCode).toBe(502);
  });
});

describe('after a response without gusts', () => {
  async function setUp() {
    const openMeteo = openMeteoHandler({ always: { wind_gusts_10m: 29.4 } });
    const server = await weatherServer({ openMeteo });
    await server.get('A');

    server.waitMinutes(11);
    server.world.openMeteo = openMeteoHandler({
      always: { wind_speed_10m: 23, wind_gusts_10m: null },
    });
    return { ...server, weather: await server.weatherOf('A') };
  }

  test('the hours keep the known gust beside the new mean', async () => {
    const { weather } = await setUp();

    expect(weather.hours[15]).toMatchObject({ gustMs: 29.4, windMs: 23 });
  });

  test('the present gust goes out with its true age', async () => {
    const { weather } = await setUp();

    expect(weather.snapshot).toMatchObject({ gustMs: 29.4, fetchedAt: NOON.toISOString() });
  });

  test('a whole response replaces it a minute later', async () => {
    const { world, waitMinutes, weatherOf } = await setUp();

    waitMinutes(1.1);
    world.openMeteo = openMeteoHandler();

    expect((await weatherOf('A')).snapshot).toMatchObject({
      gustMs: 11.5,
      fetchedAt: world.now.toISOString(),
    });
  });
});

test.each([
  [2, ['fog-1', 'no-code']],
  [4, ['no-code']],
])(
  'after an open-ended warning and %i hours of unreadable checks, %j go out',
  async (hours, ids) => {
    const { world, get, weatherOf, waitMinutes } = await weatherServer({
      brightSky: alertsHandler({ expires: null }),
    });
    await get('A');

    world.brightSky = alertsHandler({ alert_id: 'no-code', event_code: null, expires: null });
    for (let hour = 0; hour < hours; hour += 1) {
      waitMinutes(60);
      await get('A');
    }

    expect((await weatherOf('A')).warnings.items.map(({ id }) => id)).toEqual(ids);
  },
);

test('a failed check keeps the time of the last one', async () => {
  expect((await warningsAfter({}, 6, down)).checkedAt).toBe(NOON.toISOString());
});

describe('a warning of Glatteis', () => {
  test('still goes out after its end', async () => {
    const { items } = await warningsAfter(BLACK_ICE, 61, alertsHandler());

    expect(items).toMatchObject([{ icing: 'likely', expires: BLACK_ICE.expires }]);
  });

  test('that is lifted early ends at that check', async () => {
    const { items } = await warningsAfter(BLACK_ICE, 6, alertsHandler());

    expect(items).toMatchObject([{ expires: '2027-01-07T11:06:00.000Z' }]);
  });

  test.each([
    ['ended over 48 hours ago', {}, 49 * 60 + 1],
    ['was only an advance notice', { urgency: 'future' }, 61],
    ['was lifted before its onset', { onset: '2027-01-07T11:30:00Z' }, 6],
  ])('that %s is dropped', async (_name, alert, minutes) => {
    const { items } = await warningsAfter({ ...BLACK_ICE, ...alert }, minutes, alertsHandler());

    expect(items).toEqual([]);
  });
});
