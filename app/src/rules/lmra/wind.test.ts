import { assess, type Situation } from './assess';
import { withoutChecks } from './draft';
import { limitFor } from './limit';
import { aForm, aReading, aSituation, conclusionOf } from '../../../tests/fixtures/lmra';
import { aWeather, minutesLater } from '../../../tests/fixtures/weather';
import { ACTIVITIES, READING_SOURCES, type Activity, type ReadingSource } from '../../types/lmra';

const gusting = (gustHubMs: number | null) => aWeather({ always: { gustHubMs } });

describe('the forecast', () => {
  test('exactly at the limit is not above it', () => {
    expect(conclusionOf({}, { weather: gusting(12) })?.result).toBe('go');
  });

  test('just above the limit stops', () => {
    expect(conclusionOf({}, { weather: gusting(12.01) })?.reasons).toEqual(['forecastAboveLimit']);
  });

  test('is taken at 10 m for work on the ground', () => {
    expect(conclusionOf({ activity: 'ground' }, { weather: gusting(20) })?.result).toBe('go');
  });

  test.each<[string, Partial<Situation>]>([
    ['is missing', { weather: null }],
    ['has no gust', { weather: gusting(null) }],
    ['is 31 minutes old', { now: minutesLater(31) }],
    ['is from the future', { now: minutesLater(-5) }],
  ])('that %s leaves the gust unknown', (_what, situation) => {
    expect(conclusionOf({}, situation)?.reasons).toEqual(['gustUnknown']);
  });

  test('says from when it is above the limit', () => {
    const weather = aWeather({ inHour: { 9: { gustHubMs: 13 } } });

    expect(conclusionOf({}, { weather })?.weather?.hazards).toMatchObject([
      { kind: 'aboveLimit', startsAt: minutesLater(180).toISOString() },
    ]);
  });
});

describe('the limit', () => {
  const limits = { windLimitMs: 18, activityLimitsMs: { roof: 20, hub: 14, rope: 10 } };

  test.each<[Activity, number]>([
    ['ground', 18],
    ['tower', 18],
    ['roof', 18],
    ['hub', 14],
    ['rope', 10],
  ])('for %s work is %d m/s under a general one of 18', (activity, limitMs) => {
    expect(limitFor(activity, limits, '')).toBe(limitMs);
  });

  test.each([
    ['9,5', 9.5],
    ['25', 18],
    ['', null],
  ])('for a lift whose plan says "%s" is %s', (typed, limitMs) => {
    expect(limitFor('crane', limits, typed)).toBe(limitMs);
  });
});

describe('a reading', () => {
  test.each(READING_SOURCES)(
    'above the limit stops in calm weather, from the source %s',
    (source) => {
      expect(conclusionOf({ reading: aReading('12,9', source) })?.reasons).toEqual([
        'readingAboveLimit',
      ]);
    },
  );

  test.each<[ReadingSource, Activity[]]>([
    ['turbine', ['ground', 'tower', 'roof', 'hub', 'rope']],
    ['controlRoom', ['ground', 'tower', 'roof', 'hub', 'rope']],
    ['crane', ['crane']],
    ['handHeld', ['ground']],
  ])('from the source %s clears %j', (source, activities) => {
    const form = { liftLimit: '9', reading: aReading('5', source) };

    const cleared = ACTIVITIES.filter(
      (activity) => conclusionOf({ ...form, activity }, { weather: null })?.result === 'go',
    );

    expect(cleared).toEqual(activities);
  });

  test('does not overrule an old forecast above the limit without a note', () => {
    const situation = { weather: gusting(15), now: minutesLater(480) };

    expect(conclusionOf({ reading: aReading('8', 'turbine', ' ') }, situation)?.reasons).toEqual([
      'forecastAboveLimit',
    ]);
  });

  test('above the limit shows as a stop before its source is chosen', () => {
    expect(assess(aForm({ reading: aReading('14', null) }), aSituation())?.reasons).toEqual([
      'readingAboveLimit',
    ]);
  });

  test('that was typed 31 minutes ago leaves the gust unknown', () => {
    const reading = { ...aReading('8'), typedAt: minutesLater(-31).toISOString() };

    expect(conclusionOf({ reading }, { weather: null })?.reasons).toEqual(['gustUnknown']);
  });

  test('does not overrule the forecast with the note on an earlier reading', () => {
    const { reading } = withoutChecks(aForm({ reading: aReading('19', 'turbine', 'We wait.') }));

    const conclusion = conclusionOf(
      { reading: { ...reading, gust: '9', source: 'turbine' } },
      { weather: gusting(22) },
    );

    expect(conclusion?.reasons).toEqual(['forecastAboveLimit']);
  });

  test('overrules the forecast with a note', () => {
    const reading = aReading('8', 'turbine', 'The front is late.');

    expect(conclusionOf({ reading }, { weather: gusting(15) })?.result).toBe('go');
  });

  test('never overrules the forecast while icing is likely', () => {
    const reading = aReading('8', 'turbine', 'The front is late.');
    const weather = aWeather({ always: { gustHubMs: 15, icing: 'likely' } });

    expect(conclusionOf({ reading }, { weather })?.reasons).toEqual(['forecastAboveLimit']);
  });

  test('needs a note when a snapshot earlier in this hour was above the limit', () => {
    const weather = { ...aWeather(), snapshot: gusting(15).snapshot };

    const conclusion = conclusionOf({ reading: aReading('8') }, { weather, now: minutesLater(40) });

    expect(conclusion?.reading?.standing).toBe('needsNote');
  });
});
