import type { RequestListener } from 'node:http';

import { expect, test } from 'vitest';

import { brightSky } from './brightSky.ts';
import { ProviderError } from './ProviderError.ts';
import { anAlert } from '../../tests/fixtures/brightSky.ts';
import { answerJson, localServer } from '../../tests/localServer.ts';

async function fetchFrom(answer: RequestListener) {
  const { url } = await localServer(answer);

  return brightSky({ url, timeoutMs: 2000 }).fetchWarnings({ lat: 54.5, lon: 9, offshore: false });
}

const fetchAlert = (alert: object) => fetchFrom(answerJson({ alerts: [anAlert(alert)] }));

test('a warning keeps its own wording', async () => {
  expect(await fetchAlert({})).toMatchObject([{ de: { headline: 'Amtliche WARNUNG vor NEBEL' } }]);
});

test('its times arrive in UTC', async () => {
  expect(await fetchAlert({})).toMatchObject([{ expires: '2027-01-07T17:00:00.000Z' }]);
});

test('a thunderstorm is marked', async () => {
  expect(await fetchAlert({ event_de: 'STARKES GEWITTER' })).toMatchObject([
    { thunderstorm: true },
  ]);
});

test('a warning without times and texts still arrives', async () => {
  expect(await fetchFrom(answerJson({ alerts: [{ alert_id: '1', expires: null }] }))).toHaveLength(
    1,
  );
});

test.each([{ status: 'test' }, { response_type: 'allclear' }])('%j is dropped', async (alert) => {
  expect(await fetchAlert(alert)).toEqual([]);
});

test('404 means that the place is not covered', async () => {
  expect(await fetchFrom(answerJson({}, 404))).toBe('notCovered');
});

test.each<[string, RequestListener]>([
  ['503', answerJson({}, 503)],
  ['an answer without alerts', answerJson({})],
  ['no answer at all', () => undefined],
])('%s is a provider error', async (_name, answer) => {
  await expect(fetchFrom(answer)).rejects.toThrow(ProviderError);
});
