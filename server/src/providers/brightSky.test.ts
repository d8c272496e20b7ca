import type { RequestListener } from 'node:http';

import { describe, expect, test } from 'vitest';

import { brightSky } from './brightSky.ts';
import { ProviderError } from './ProviderError.ts';
import { anAlert } from '../../tests/fixtures/brightSky.ts';
import { jsonHandler, localServer } from '../../tests/localServer.ts';

async function fetchFrom(handler: RequestListener) {
  const { url } = await localServer(handler);

  return brightSky({ url, timeoutMillis: 2000 }).fetchWarnings({
    lat: 54.5,
    lon: 9,
    offshore: false,
  });
}

const fetchAlerts = (...alerts: unknown[]) => fetchFrom(jsonHandler({ alerts }));
const fetchAlert = async (alert: object) => (await fetchAlerts(anAlert(alert))).items[0];

test('a warning keeps its own wording', async () => {
  expect(await fetchAlert({})).toMatchObject({ de: { headline: 'Amtliche WARNUNG vor NEBEL' } });
});

test('its times arrive in UTC', async () => {
  expect(await fetchAlert({})).toMatchObject({ expires: '2027-01-07T17:00:00.000Z' });
});

test('fog is no thunder, gust or ice', async () => {
  expect(await fetchAlert({})).toMatchObject({ thunderstorm: false, minGustMs: null, icing: null });
});

test.each([{ event_de: 'STARKES GEWITTER' }, { event_code: 31 }, { event_code: 96 }])(
  '%j is a thunderstorm',
  async (alert) => {
    expect(await fetchAlert(alert)).toMatchObject({ thunderstorm: true });
  },
);

test.each([
  [51, 14],
  [52, 18],
  [53, 25],
  [54, 29],
  [55, 33],
  [56, 39],
])('event %i warns of gusts from %i m/s', async (code, minGustMs) => {
  expect(await fetchAlert({ event_code: code })).toMatchObject({ minGustMs });
});

test.each([
  [84, 'possible'],
  [85, 'likely'],
  [86, 'likely'],
  [87, 'possible'],
])('event %i makes icing %s', async (code, icing) => {
  expect(await fetchAlert({ event_code: code })).toMatchObject({ icing });
});

test.each([
  [{ event_de: 'WINDBÖEN' }, { minGustMs: 14 }],
  [{ event_de: 'STURMBÖEN' }, { minGustMs: 18 }],
  [{ headline_de: 'Amtliche WARNUNG vor SCHWEREN STURMBÖEN' }, { minGustMs: 25 }],
  [{ event_de: 'ORKANARTIGE BÖEN' }, { minGustMs: 29 }],
  [{ event_de: 'ORKANBÖEN' }, { minGustMs: 33 }],
  [{ event_de: 'EXTREME ORKANBÖEN' }, { minGustMs: 39 }],
  [{ event_de: 'GLATTEIS' }, { icing: 'likely' }],
  [{ event_de: 'GLÄTTE' }, { icing: 'possible' }],
])('without an event code, %j gives %j', async (name, hazard) => {
  expect(await fetchAlert({ event_code: null, ...name })).toMatchObject(hazard);
});

test.each([
  ['future', true],
  ['immediate', false],
  [null, false],
])('with the urgency %s, being an advance notice is %s', async (urgency, advanceNotice) => {
  expect(await fetchAlert({ urgency })).toMatchObject({ advanceNotice });
});

test('an advance notice keeps the hazard of its event', async () => {
  expect(await fetchAlert({ urgency: 'future', event_code: 55 })).toMatchObject({ minGustMs: 33 });
});

test('a warning without an id, times and texts still arrives', async () => {
  expect((await fetchAlerts({ event_code: 52 })).items).toMatchObject([{ minGustMs: 18 }]);
});

test('a warning with unreadable times is in force', async () => {
  expect(await fetchAlert({ onset: 'soon', expires: 7 })).toMatchObject({
    onset: null,
    expires: null,
  });
});

describe.each([null, 'GEWITTER', {}, { event_code: 'storm' }])('the alert %j', (malformed) => {
  test('drops no other', async () => {
    expect((await fetchAlerts(malformed, anAlert())).items.at(-1)?.id).toBe('fog-1');
  });

  test('keeps the warnings from passing for checked', async () => {
    expect((await fetchAlerts(malformed)).status).toBe('unavailable');
  });
});

test.each([{ status: 'test' }, { response_type: 'allclear' }])('%j is dropped', async (alert) => {
  expect(await fetchAlerts(anAlert(alert))).toEqual({ status: 'checked', items: [] });
});

test('Bright Sky’s own 404 means that the place is not covered', async () => {
  const detail = 'Requested position is not covered by the DWD';

  expect((await fetchFrom(jsonHandler({ detail }, 404))).status).toBe('notCovered');
});

test.each<[string, RequestListener]>([
  ['503', jsonHandler({}, 503)],
  ['the 404 of a wrong path', jsonHandler({ detail: 'Not Found' }, 404)],
  ['the 404 of a proxy', (_request, response) => response.writeHead(404).end('<h1>404</h1>')],
  ['a response without alerts', jsonHandler({})],
  ['no response at all', () => undefined],
])('%s is a provider error', async (_name, handler) => {
  await expect(fetchFrom(handler)).rejects.toThrow(ProviderError);
});
