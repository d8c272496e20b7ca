import * as fc from 'fast-check';

import { judgeNow } from './judge';
import { planDay } from './windows';
import { anLmra, aReading, aSituation } from '../../../tests/fixtures/lmra';
import { contextWith, weatherCases, type WeatherCase } from '../../../tests/fixtures/weatherCases';
import type { LmraForm } from '../../types/lmra';
import type { Tone } from '../../types/tone';
import type { WeatherContext } from '../../types/weather';
import { lmraStatus } from '../lmra/status';
import { readSettings } from '../settings';

const SEVERITY: Record<Tone, number> = { go: 0, unknown: 1, caution: 2, stop: 3 };

/** A measure gives a list of numbers, each of which is higher for worse weather. */
type Measure = (context: WeatherContext) => number[];

const planOf = (context: WeatherContext) =>
  planDay(context, { date: '2027-01-07', hours: context.weather.hours, isTrend: false });

function lmraOf({ weather, height, limitMs, now }: WeatherContext, form: Partial<LmraForm> = {}) {
  const situation = aSituation({
    limits: { ...readSettings(), windLimitMs: limitMs },
    weather,
    now,
  });
  const lmra = anLmra({ activity: height === 'hub' ? 'tower' : 'ground', ...form }, situation);

  return { ...lmra, ...lmraStatus(lmra, situation) };
}

const FORMS_WITH_READING: Partial<LmraForm>[] = [
  { reading: aReading('7', 'turbine') },
  { reading: aReading('7', 'turbine', 'The front is late.') },
  { reading: aReading('7', 'crane'), activity: 'crane', liftLimit: '14' },
];

const MEASURES: [string, Measure][] = [
  ['now', (context) => [SEVERITY[judgeNow(context).tone]]],
  ['an hour', (context) => planOf(context).hours.map(({ tone }) => SEVERITY[tone])],
  ['a day', (context) => [SEVERITY[planOf(context).tone]]],
  [
    'a work window',
    (context) => {
      const { hours, windows } = planOf(context);
      const workable = windows.flatMap((window) => window.hours);

      return hours.map((hour) => (workable.includes(hour) ? 0 : 1));
    },
  ],
  ['the LMRA', (context) => [SEVERITY[lmraOf(context).tone]]],
  [
    'an LMRA with a reading',
    (context) => FORMS_WITH_READING.map((form) => SEVERITY[lmraOf(context, form).tone]),
  ],
];

let cases: WeatherCase[];

beforeAll(async () => {
  cases = await fc.sample(weatherCases, { seed: 20270108, numRuns: 400 });
});

describe.each(MEASURES)('the judgement of %s', (_name, measure) => {
  function isMilderThanOneInput({ setting, inputs }: WeatherCase): boolean {
    const together = measure(contextWith(setting, inputs));

    return inputs.some((input) =>
      measure(contextWith(setting, [input])).some((alone, index) => alone > (together[index] ?? 0)),
    );
  }

  test('is never milder than one of its inputs alone makes it', () => {
    expect(cases.find(isMilderThanOneInput)).toBeUndefined();
  });

  test('is worse than in calm weather for many of the cases, so the search can find something', () => {
    const worse = cases
      .slice(0, 100)
      .filter(
        ({ setting, inputs }) =>
          measure(contextWith(setting, inputs)).join() !== measure(contextWith(setting, [])).join(),
      );

    expect(worse.length).toBeGreaterThan(40);
  });
});
