import { expect, test } from 'vitest';

import { anAlert } from './fixtures/brightSky.ts';
import { ALL_NULL, answerForecasts } from './fixtures/openMeteo.ts';
import { releasedWeatherSchema } from './fixtures/releasedWeatherSchema.ts';
import { answerJson } from './localServer.ts';
import { weatherServer } from './weatherServer.ts';

const alerting = (alert: object) => ({ brightSky: answerJson({ alerts: [alert] }) });

test.each([
  ['a gale warning', alerting(anAlert({ event_code: 52 }))],
  ['an advance notice of black ice', alerting(anAlert({ event_code: 85, urgency: 'future' }))],
  ['an unreadable alert', alerting({})],
  ['no warnings at sea', { brightSky: answerJson({ detail: 'not covered' }, 404) }],
  ['failed warnings', { brightSky: answerJson({}, 503) }],
  ['nothing from ICON', { openMeteo: answerForecasts({}, { always: ALL_NULL }) }],
])('the released app reads weather with %s', async (_name, world) => {
  const { ask } = await weatherServer(world);

  expect(releasedWeatherSchema.safeParse((await ask('A')).json()).error).toBeUndefined();
});
