import { planWorkDays, type WorkDay, type WorkInSituation } from './workDays';
import { aWeather, MORNING, type WeatherOptions } from '../../../tests/fixtures/weather';
import type { PlannedWork } from '../../types/plannedWork';

const TOMORROW = '2027-01-08';
const LIMITS = { windLimitMs: 12, activityLimitsMs: { roof: 10, hub: 10, rope: 8 } };
const LIGHT_WIND = { windMs: 2, gustMs: 3, windHubMs: 3, gustHubMs: 5 };
/** On 8 January the sun is up in Husum from about 08:40 to 16:20. */
const HUSUM = { id: 'husum', lat: 54.48, lon: 9.05 };

function aWork(work: Partial<PlannedWork> = {}, options: WeatherOptions | null = {}) {
  const weather = options && aWeather({ always: LIGHT_WIND, ...options });

  return {
    work: { turbine: HUSUM, activity: null, liftLimitMs: null, ...work },
    situation: { limits: LIMITS, weather, recentLmras: [], now: options?.fetchedAt ?? MORNING },
  };
}

const planOn = (date: string, ...works: WorkInSituation[]) => planWorkDays(works, [date], true)[0];
const spans = (day?: WorkDay) => day?.plan?.windows.map(({ from, until }) => `${from}-${until}`);
const windowsTomorrow = (...works: WorkInSituation[]) => spans(planOn(TOMORROW, ...works));

describe('in gusts of 9.4 m/s at the hub', () => {
  const breeze = { always: { gustHubMs: 9.4 } };

  test('work without an activity has the tower’s window', () => {
    expect(windowsTomorrow(aWork({}, breeze))).toEqual(['6-18']);
  });

  test('rope work with a limit of 8 m/s has no window', () => {
    expect(windowsTomorrow(aWork({ activity: 'rope' }, breeze))).toEqual([]);
  });

  test('a crane lift with a limit of 9 m/s has no window', () => {
    expect(windowsTomorrow(aWork({ activity: 'crane', liftLimitMs: 9 }, breeze))).toEqual([]);
  });
});

test('work on the ground is judged by the gust at 10 m', () => {
  const work = aWork({ activity: 'ground' }, { always: { gustMs: 9, gustHubMs: 15 } });

  expect(windowsTomorrow(work)).toEqual(['6-18']);
});

test('a lift plan cannot raise the general limit', () => {
  const work = aWork({ activity: 'crane', liftLimitMs: 20 }, { always: { gustHubMs: 13 } });

  expect(windowsTomorrow(work)).toEqual([]);
});

test.each(['roof', 'rope', 'crane'] as const)('%s work keeps to daylight', (activity) => {
  expect(windowsTomorrow(aWork({ activity, liftLimitMs: 9 }))).toEqual(['9-16']);
});

test.each(['ground', 'tower', 'hub'] as const)('%s work needs no daylight', (activity) => {
  expect(windowsTomorrow(aWork({ activity }))).toEqual(['6-18']);
});

test('daylight is the one at the turbine', () => {
  const passau = { id: 'passau', lat: 48.57, lon: 13.46 };

  expect(windowsTomorrow(aWork({ activity: 'rope', turbine: passau }))).toEqual(['8-16']);
});

test('in June the whole working day is light', () => {
  const work = aWork({ activity: 'rope' }, { fetchedAt: new Date('2027-06-20T05:00:00Z') });

  expect(spans(planOn('2027-06-21', work))).toEqual(['6-18']);
});

test('darkness leaves a calm day green', () => {
  expect(planOn(TOMORROW, aWork({ activity: 'rope' }))?.plan?.tone).toBe('go');
});

describe('several works', () => {
  test('share the hours that suit each of them', () => {
    const tower = aWork({}, { inHour: { 36: { thunder: true } } });

    expect(windowsTomorrow(tower, aWork({ activity: 'rope' }))).toEqual(['9-12', '13-16']);
  });

  test('have no window in a single shared hour', () => {
    const tower = aWork({}, { inHour: { 34: { thunder: true } } });

    expect(windowsTomorrow(aWork({ activity: 'rope' }), tower)).toEqual(['11-16']);
  });

  test('are not green if the forecast for one of them is old', () => {
    const old = aWork({}, { hubHeightChanged: true });

    expect(planOn(TOMORROW, aWork(), old)?.plan?.tone).toBe('unknown');
  });

  test('have no plan if one of them has no forecast', () => {
    expect(planOn(TOMORROW, aWork(), aWork({}, null))?.reason).toBe('noForecast');
  });
});

test('a crane lift without a limit has no plan', () => {
  expect(planOn(TOMORROW, aWork({ activity: 'crane' }))?.reason).toBe('noLimit');
});

test('a past day has no plan', () => {
  expect(planOn('2027-01-06', aWork())?.reason).toBe('past');
});

test('a day after the forecast’s last is not offered as locked', () => {
  expect(planWorkDays([aWork()], ['2027-01-21'], false)[0]?.reason).toBe('noForecast');
});

test('a free user’s fourth day has nothing but its date', () => {
  expect(planWorkDays([aWork()], ['2027-01-10'], false)).toEqual([
    { date: '2027-01-10', plan: null, reason: 'locked' },
  ]);
});
