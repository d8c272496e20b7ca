import { expect, test } from 'vitest';

import { UNKNOWN_READING, type Reading } from './forecast.ts';
import { hubWind } from './hubWind.ts';

const windAt = (hubM: number, reading: Partial<Reading>) =>
  hubWind({ ...UNKNOWN_READING, wind10Ms: 5, gust10Ms: 7, ...reading }, hubM);

function hubFigures(hubM: number, reading: Partial<Reading>): (string | undefined)[] {
  const { windHubMs, gustHubMs } = windAt(hubM, reading);

  return [windHubMs?.toFixed(1), gustHubMs?.toFixed(1)];
}

test('without upper winds the power law applies', () => {
  expect(hubFigures(149, { wind10Ms: 7.5, gust10Ms: 11.5 })).toEqual(['11.0', '16.9']);
});

test('the model wins where it gives more wind than the power law', () => {
  expect(hubFigures(149, { wind120Ms: 12, wind180Ms: 14 })).toEqual(['13.1', '15.1']);
});

test('the power law is the floor where the model gives less', () => {
  expect(hubFigures(100, { wind80Ms: 5, wind120Ms: 5 })).toEqual(['6.9', '9.7']);
});

test('a hub above the model’s top level gets the wind of that level', () => {
  expect(windAt(240, { wind120Ms: 12, wind180Ms: 14 }).windHubMs).toBe(14);
});

test('a gust below the mean is raised to it', () => {
  expect(windAt(100, { gust10Ms: 3 }).gustMs).toBe(5);
});

test.each(['wind10Ms', 'gust10Ms'])('without %s the hub gust is unknown', (missing) => {
  expect(windAt(100, { wind120Ms: 12, [missing]: null }).gustHubMs).toBeNull();
});
