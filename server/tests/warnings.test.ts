import { expect, test } from 'vitest';

import { anAlert } from './fixtures/brightSky.ts';
import { NOON } from './fixtures/openMeteo.ts';
import { jsonHandler } from './localServer.ts';
import { weatherServer } from './weatherServer.ts';

const down = jsonHandler({}, 503);
const THUNDERSTORM = anAlert({ alert_id: 'thunder-1', event_code: 31 });

test('the weather carries the official warnings', async () => {
  const { weatherOf } = await weatherServer();

  expect((await weatherOf('A')).warnings).toMatchObject({
    status: 'checked',
    items: [{ id: 'fog-1' }],
  });
});

test('warnings are fetched at the turbine’s own position', async () => {
  const { get, warningCalls } = await weatherServer();

  await get('A');

  expect(warningCalls[0]?.url).toBe('/alerts?lat=54.512&lon=9.013');
});

test('a warning is dropped as soon as it expires', async () => {
  const brightSky = jsonHandler({ alerts: [anAlert({ expires: '2027-01-07T11:01:00Z' })] });
  const { weatherOf, waitMinutes } = await weatherServer({ brightSky });
  await weatherOf('A');

  waitMinutes(2);

  expect((await weatherOf('A')).warnings.items).toEqual([]);
});

test('a lifted warning is dropped at the next check', async () => {
  const { world, weatherOf, waitMinutes } = await weatherServer();
  await weatherOf('A');

  waitMinutes(6);
  world.brightSky = jsonHandler({ alerts: [] });

  expect((await weatherOf('A')).warnings.items).toEqual([]);
});

test('failing warnings do not take the weather with them', async () => {
  const { weatherOf } = await weatherServer({ brightSky: down });

  expect((await weatherOf('A')).warnings).toEqual({
    status: 'unavailable',
    checkedAt: null,
    items: [],
  });
});

test.each([
  ['a failure', down],
  ['an unreadable alert', jsonHandler({ alerts: [null] })],
])('after %s, the last known warnings go out as unchecked', async (_name, fault) => {
  const { world, weatherOf, waitMinutes } = await weatherServer();
  await weatherOf('A');

  waitMinutes(6);
  world.brightSky = fault;

  expect((await weatherOf('A')).warnings).toMatchObject({
    status: 'unavailable',
    items: [{ id: 'fog-1' }],
  });
});

test('an older forecast goes out with the newest warnings', async () => {
  const { world, weatherOf, waitMinutes } = await weatherServer();
  await weatherOf('A');

  waitMinutes(20);
  world.openMeteo = down;
  world.brightSky = jsonHandler({ alerts: [THUNDERSTORM] });

  expect(await weatherOf('A')).toMatchObject({
    snapshot: { fetchedAt: NOON.toISOString() },
    warnings: { status: 'checked', items: [{ thunderstorm: true }] },
  });
});

test('a failed first check is not repeated within a minute', async () => {
  const { get, waitMinutes, warningCalls } = await weatherServer({ brightSky: down });
  await get('A');

  waitMinutes(0.9);
  await get('A');

  expect(warningCalls).toHaveLength(1);
});

test('a failed later check is not repeated within a minute', async () => {
  const { world, get, waitMinutes, warningCalls } = await weatherServer();
  await get('A');
  waitMinutes(6);
  world.brightSky = down;
  await get('A');

  waitMinutes(0.9);
  await get('A');

  expect(warningCalls).toHaveLength(2);
});

test('a minute after an outage the warnings are checked again', async () => {
  const { world, weatherOf, waitMinutes } = await weatherServer({ brightSky: down });
  await weatherOf('A');

  world.brightSky = jsonHandler({ alerts: [] });
  waitMinutes(1.1);

  expect((await weatherOf('A')).warnings.status).toBe('checked');
});
