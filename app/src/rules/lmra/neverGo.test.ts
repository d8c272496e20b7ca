import * as fc from 'fast-check';

import { conclusionOf } from '../../../tests/fixtures/lmra';
import { lmraCases, type LmraCase } from '../../../tests/fixtures/lmraCases';

const RUNS = { seed: 20270107, numRuns: 4000 };

function isGo({ form, situation }: LmraCase): boolean {
  return conclusionOf(form, situation)?.result === 'go';
}

test('many of the cases are a go, so the search below can find something', async () => {
  const cases = await fc.sample(lmraCases, RUNS);

  expect(cases.filter(isGo).length).toBeGreaterThan(200);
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
])('no input gives a go with %s', async (_what, applies) => {
  const neverGo = fc.property(lmraCases, (example) => {
    expect(applies(example) && isGo(example)).toBe(false);
  });

  await fc.assert(neverGo, RUNS);
});
