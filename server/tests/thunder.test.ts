import type { RequestListener } from 'node:http';

import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';

import { ALL_NULL, openMeteoHandler, NOON, NOON_ROW, queryOf } from './fixtures/openMeteo.ts';
import { jsonHandler } from './localServer.ts';
import { weatherServer } from './weatherServer.ts';

const THUNDER = { weather_code: 95 };
const FREEZING_RAIN = { weather_code: 66 };

const iconIsDown: RequestListener = (request, response) => {
  const handler = queryOf(request).has('models') ? jsonHandler({}, 503) : openMeteoHandler();
  handler(request, response);
};

function onlyIconResponds(icon: RequestListener): RequestListener {
  return (request, response) => {
    const handler = queryOf(request).has('models') ? icon : jsonHandler({}, 503);
    handler(request, response);
  };
}

async function weatherAfter(first: RequestListener, second: RequestListener) {
  const { world, weatherOf, waitMinutes } = await weatherServer({ openMeteo: first });
  await weatherOf('A');

  waitMinutes(11);
  world.openMeteo = second;
  return weatherOf('A');
}

async function weatherFrom(openMeteo: RequestListener) {
  return (await weatherServer({ openMeteo })).weatherOf('A');
}

test('thunder that only ICON reports is thunder', async () => {
  const { snapshot } = await weatherFrom(openMeteoHandler({}, { always: THUNDER }));

  expect(snapshot.thunder).toBe(true);
});

test('freezing rain that only ICON reports makes icing likely', async () => {
  const { snapshot } = await weatherFrom(openMeteoHandler({}, { always: FREEZING_RAIN }));

  expect(snapshot.icing).toBe('likely');
});

test('thunder that only the default model reports is thunder', async () => {
  const { snapshot } = await weatherFrom(openMeteoHandler({ always: THUNDER }, {}));

  expect(snapshot.thunder).toBe(true);
});

test('ICON alone can rule thunder out', async () => {
  const { snapshot } = await weatherFrom(openMeteoHandler({ always: { weather_code: null } }, {}));

  expect(snapshot.thunder).toBe(false);
});

test('thunder is unknown from where ICON ends', async () => {
  const icon = { rows: { [NOON_ROW + 3]: ALL_NULL } };

  const { hours } = await weatherFrom(openMeteoHandler({}, icon));

  expect(hours.slice(13, 16).map((hour) => hour.thunder)).toEqual([false, null, null]);
});

test.each([
  ['down', iconIsDown],
  ['all null', openMeteoHandler({}, { always: ALL_NULL })],
  ['days old', openMeteoHandler({}, { now: subDays(NOON, 3) })],
])('when ICON is %s, the wind goes out with thunder unknown', async (_name, openMeteo) => {
  expect((await weatherFrom(openMeteo)).snapshot).toMatchObject({ gustMs: 11.5, thunder: null });
});

test('thunder that ICON has forecast outlasts a failure of ICON', async () => {
  const openMeteo = openMeteoHandler({}, { rows: { [NOON_ROW + 3]: THUNDER } });
  const { world, weatherOf, waitMinutes } = await weatherServer({ openMeteo });
  await weatherOf('A');

  waitMinutes(11);
  world.openMeteo = iconIsDown;

  expect((await weatherOf('A')).hours[15]?.thunder).toBe(true);
});

test('thunder that was only current outlasts a failure of ICON', async () => {
  const { snapshot } = await weatherAfter(openMeteoHandler({}, { current: THUNDER }), iconIsDown);

  expect(snapshot.thunder).toBe(true);
});

test('thunder that was only current is not kept beyond the next hour', async () => {
  const { hours } = await weatherAfter(openMeteoHandler({}, { current: THUNDER }), iconIsDown);

  expect(hours[14]?.thunder).toBeNull();
});

test('a response from both models lifts thunder', async () => {
  const { snapshot } = await weatherAfter(
    openMeteoHandler({ always: THUNDER }),
    openMeteoHandler(),
  );

  expect(snapshot.thunder).toBe(false);
});

test('thunder from ICON alone goes out with the older wind and its age', async () => {
  const thunder = onlyIconResponds(openMeteoHandler({ always: THUNDER }));

  const { snapshot } = await weatherAfter(openMeteoHandler(), thunder);

  expect(snapshot).toMatchObject({ thunder: true, gustMs: 11.5, fetchedAt: NOON.toISOString() });
});

test('the default model’s thunder outlasts its failure', async () => {
  const calm = onlyIconResponds(openMeteoHandler());

  const { snapshot } = await weatherAfter(openMeteoHandler({ always: THUNDER }, {}), calm);

  expect(snapshot.thunder).toBe(true);
});
