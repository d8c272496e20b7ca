import { expect, test } from 'vitest';

import { sampleTurbines } from './turbines.ts';

const MIDDLE_OF_GERMANY_LAT = 51.2;

test('the samples are the same every time', () => {
  expect(sampleTurbines(500)).toEqual(sampleTurbines(500));
});

test('every sample has its own register number', () => {
  expect(new Set(sampleTurbines().map(({ id }) => id)).size).toBe(40_000);
});

test('most samples stand in the north', () => {
  const northern = sampleTurbines().filter(({ lat }) => lat > MIDDLE_OF_GERMANY_LAT);

  expect(northern.length).toBeGreaterThan(26_000);
});
