import * as fc from 'fast-check';

import { conclusionOf } from '../../../tests/fixtures/lmra';
import { lmraCases, type LmraCase } from '../../../tests/fixtures/lmraCases';

let goes: LmraCase[];

beforeAll(async () => {
  const cases = await fc.sample(lmraCases, { seed: 20270107, numRuns: 4000 });

  goes = cases.filter(({ form, situation }) => conclusionOf(form, situation)?.result === 'go');
});

test('many of the cases are a go, so the search below can find something', () => {
  expect(goes.length).toBeGreaterThan(200);
});

test.each<[string, (example: LmraCase) => boolean]>([
  ['a No', ({ form }) => Object.values(form.answers).includes('no')],
  ['thunder', ({ thunder }) => thunder],
  ['a missing answer', ({ form }) => Object.keys(form.answers).length < 16],
  [
    'an unknown gust',
    ({ readingMs, currentForecastMs }) => readingMs === null && currentForecastMs === null,
  ],
  ['a reading above the limit', ({ readingMs, limitMs }) => (readingMs ?? 0) > limitMs],
  [
    'a forecast above the limit and no reading',
    ({ forecastMs, readingMs, limitMs }) => (forecastMs ?? 0) > limitMs && readingMs === null,
  ],
  [
    'a forecast above the limit and no note',
    ({ forecastMs, form, limitMs }) =>
      (forecastMs ?? 0) > limitMs && form.reading.note.trim() === '',
  ],
])('no input gives a go with %s', (_what, applies) => {
  expect(goes.find(applies)).toBeUndefined();
});
