import { expect, test } from 'vitest';

import { anAlert } from './fixtures/brightSky.ts';
import { ALL_NULL, openMeteoHandler } from './fixtures/openMeteo.ts';
import { releasedWeatherSchema } from './fixtures/releasedWeatherSchema.ts';
import { jsonHandler } from './localServer.ts';
import { weatherServer } from './weatherServer.ts';

const providersWithAlert = (alert: object) => ({ brightSky: jsonHandler({ alerts: [alert] }) });

test.each([
  ['a gale warning', providersWithAlert(anAlert({ event_code: 52 }))],
  [
    'an advance notice of black ice',
    providersWithAlert(anAlert({ event_code: 85, urgency: 'future' })),
  ],
  ['an unreadable alert', providersWithAlert({})],
  ['no warnings at sea', { brightSky: jsonHandler({ detail: 'not covered' }, 404) }],
  ['failed warnings', { brightSky: jsonHandler({}, 503) }],
  ['nothing from ICON', { openMeteo: openMeteoHandler({}, { always: ALL_NULL }) }],
])('the released app reads weather with %s', async (_name, world) => {
  const { get } = await weatherServer(world);

  expect(releasedWeatherSchema.safeParse((await get('A')).json()).error).toBeUndefined();
});
