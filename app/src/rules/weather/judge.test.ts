import type { Conditions, Warning } from '@turmlog/contract';

import { judgeHour, judgeNow } from './judge';
import {
  aContext,
  aWeather,
  GALE_WARNING,
  minutesLater,
  warningsWith,
  type WeatherOptions,
} from '../../../tests/fixtures/weather';
import type { HazardKind, WeatherContext } from '../../types/weather';
import { berlinHour } from '../berlin';

const at = (minutesAfterSix: number) => minutesLater(minutesAfterSix).toISOString();

const kindsNow = (weather: WeatherOptions, context?: Partial<WeatherContext>) =>
  judgeNow(aContext(weather, context)).hazards.map(({ kind }) => kind);

/** Returns the hours of the first day that have this hazard. */
function hoursWith(kind: HazardKind, context: WeatherContext): number[] {
  return context.weather.hours
    .slice(0, 24)
    .filter((hour) => judgeHour(context, hour).hazards.some((hazard) => hazard.kind === kind))
    .map(({ time }) => berlinHour(time));
}

test('calm and fresh weather is green', () => {
  expect(judgeNow(aContext()).tone).toBe('go');
});

test.each<[Partial<Conditions>, HazardKind]>([
  [{ gustHubMs: 10.8 }, 'nearLimit'],
  [{ gustHubMs: 12.1 }, 'aboveLimit'],
  [{ gustHubMs: null }, 'gustUnknown'],
  [{ gustHubMs: null, windHubMs: 23 }, 'aboveLimit'],
  [{ gustHubMs: null, windHubMs: null, gustMs: 10 }, 'aboveLimit'],
  [{ thunder: true }, 'thunder'],
  [{ thunder: null }, 'thunderOrIceUnknown'],
  [{ icing: 'likely' }, 'iceLikely'],
  [{ icing: 'possible' }, 'icePossible'],
])('a forecast of %j is the hazard %s', (always, kind) => {
  expect(kindsNow({ always })).toEqual([kind]);
});

describe('an official warning', () => {
  test.each<[Partial<Warning>, HazardKind]>([
    [{ minGustMs: 14 }, 'windWarning'],
    [{ minGustMs: 25 }, 'windWarning'],
    [{ minGustMs: 29 }, 'severeWindWarning'],
    [{ icing: 'likely' }, 'iceLikely'],
    [{ icing: 'possible' }, 'icePossible'],
    [{ thunderstorm: true }, 'thunderWarning'],
    [{ thunderstorm: true, minGustMs: 33, icing: 'likely', advanceNotice: true }, 'advanceNotice'],
    [{}, 'otherWarning'],
  ])('with %j is the hazard %s', (warning, kind) => {
    expect(kindsNow({ warnings: warningsWith(warning) })).toEqual([kind]);
  });

  test('has its gust scaled to the hub', () => {
    const [hazard] = judgeNow(aContext({ warnings: warningsWith(GALE_WARNING) })).hazards;

    expect(hazard?.gustMs).toBeCloseTo(26.5, 1);
  });

  test('leaves the figure to the model', () => {
    expect(judgeNow(aContext({ warnings: warningsWith(GALE_WARNING) })).gustMs).toBe(9.4);
  });

  test('whose gust is within the limit is judged like such a forecast', () => {
    const warnings = warningsWith({ minGustMs: 14 });

    expect(kindsNow({ warnings }, { height: 'ground', limitMs: 15 })).toEqual(['nearLimit']);
  });

  test.each([
    ['from 08:30 to 10:00', { onset: at(150), expires: at(240) }, [8, 9]],
    ['from 06:00 without an end', { expires: null }, [6, 7, 8]],
  ])('%s holds for each hour that it touches', (_name, times, hours) => {
    const context = aContext({ warnings: warningsWith({ thunderstorm: true, ...times }) });

    expect(hoursWith('thunderWarning', context)).toEqual(hours);
  });

  test('holds until it has expired by the phone’s clock too', () => {
    const warnings = warningsWith({ thunderstorm: true, expires: at(55) });

    expect(kindsNow({ warnings, clockOffsetMillis: 3_600_000 })).toContain('thunderWarning');
  });

  test('of freezing rain leaves ice possible after it has expired', () => {
    const warnings = warningsWith({ icing: 'likely', expires: at(10) });

    expect(kindsNow({ warnings }, { now: minutesLater(20) })).toEqual(['icePossible']);
  });
});

describe('the look ahead', () => {
  test.each<[Partial<Conditions>, HazardKind]>([
    [{ gustHubMs: 15 }, 'aboveLimit'],
    [{ thunder: true }, 'thunder'],
    [{ icing: 'likely' }, 'iceLikely'],
    [{ gustHubMs: null }, 'gustUnknown'],
  ])('announces an hour with %j', (hour, kind) => {
    const { hazards } = judgeNow(aContext({ inHour: { 9: hour, 10: hour } }));

    expect(hazards).toMatchObject([{ kind, startsAt: at(180) }]);
  });

  test('announces a warning with its onset', () => {
    const warnings = warningsWith({ thunderstorm: true, onset: at(20) });

    expect(judgeNow(aContext({ warnings })).hazards).toMatchObject([{ startsAt: at(20) }]);
  });

  test('announces a stronger wind while a weaker one is already above the limit', () => {
    const weather = { always: { gustHubMs: 12.5 }, inHour: { 7: { gustHubMs: 27 } } };

    expect(kindsNow(weather)).toEqual(['aboveLimit', 'strongerWind']);
  });

  test('makes calm weather a caution', () => {
    expect(judgeNow(aContext({ inHour: { 9: { thunder: true } } })).tone).toBe('caution');
  });

  test('ends after six hours', () => {
    expect(kindsNow({ inHour: { 13: { gustHubMs: 15 } } })).toEqual([]);
  });
});

describe('the snapshot', () => {
  test('gives way to a rougher hour that has begun since', () => {
    const weather = { fetchedAt: minutesLater(50), inHour: { 7: { gustHubMs: 15 } } };

    expect(judgeNow(aContext(weather, { now: minutesLater(65) })).gustMs).toBe(15);
  });

  test('raises its own hour, and the present one while it is fresh', () => {
    const context = aContext({ fetchedAt: minutesLater(50) }, { now: minutesLater(65) });
    context.weather.snapshot.gustHubMs = 18;

    expect(hoursWith('aboveLimit', context)).toEqual([6, 7]);
  });

  test('does not fill in for an unknown hour', () => {
    expect(hoursWith('gustUnknown', aContext({ inHour: { 6: { gustHubMs: null } } }))).toEqual([6]);
  });
});

describe('old weather', () => {
  const later = { now: minutesLater(120) };

  test('still warns', () => {
    expect(judgeNow(aContext({ always: { gustHubMs: 15 } }, later)).tone).toBe('stop');
  });

  test('makes no hour green', () => {
    const tones = aWeather().hours.map((hour) => judgeHour(aContext({}, later), hour).tone);

    expect(tones).not.toContain('go');
  });

  test('has no gust past its last hour', () => {
    expect(kindsNow({}, { now: new Date('2027-02-01') })[0]).toBe('gustUnknown');
  });
});

test('what blocks work now comes before a worse thing that lies ahead', () => {
  const weather = { always: { icing: 'likely' as const }, inHour: { 9: { thunder: true } } };

  expect(kindsNow(weather)).toEqual(['iceLikely', 'thunder']);
});
