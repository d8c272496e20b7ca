import { forecastDays } from './days';
import { planDay } from './windows';
import {
  aContext,
  GALE_WARNING,
  minutesLater,
  MORNING,
  warningsWith,
  type WeatherOptions,
} from '../../../tests/fixtures/weather';

const BEFORE_WORK = minutesLater(-10);

function planDays(weather: WeatherOptions, now = BEFORE_WORK) {
  const context = aContext({ fetchedAt: now, ...weather }, { now });

  return forecastDays(context.weather, '2027-01-07', true).open.map((day) => planDay(context, day));
}

const planToday = (weather: WeatherOptions, now?: Date) => planDays(weather, now)[0];

const windowsToday = (weather: WeatherOptions, now?: Date) =>
  planToday(weather, now)?.windows.map(
    ({ from, until, startsNow }) => `${startsNow ? 'now' : from}-${until}`,
  );

test('a calm day is one window from 6 to 18', () => {
  expect(windowsToday({})).toEqual(['6-18']);
});

test('a calm day is green', () => {
  expect(planToday({})?.tone).toBe('go');
});

test.each([
  { gustHubMs: 12.1 },
  { gustHubMs: null },
  { thunder: true },
  { thunder: null },
  { icing: 'likely' as const },
  { icing: 'unknown' as const },
])('an hour with %j splits the window', (hour) => {
  expect(windowsToday({ inHour: { 10: hour } })).toEqual(['6-10', '11-18']);
});

describe.each([{ gustHubMs: 12 }, { icing: 'possible' as const }])('an hour with %j', (hour) => {
  test('stays in its window', () => {
    expect(windowsToday({ inHour: { 10: hour } })).toEqual(['6-18']);
  });

  test('makes the day a caution', () => {
    expect(planToday({ inHour: { 10: hour } })?.tone).toBe('caution');
  });
});

test('a wind warning closes the window until it expires', () => {
  expect(windowsToday({ warnings: warningsWith(GALE_WARNING) }, MORNING)).toEqual(['12-18']);
});

test('an advance notice closes no window', () => {
  const warnings = warningsWith({ thunderstorm: true, advanceNotice: true });

  expect(windowsToday({ warnings }, MORNING)).toEqual(['now-18']);
});

test('a single good hour is no window', () => {
  expect(windowsToday({ inHour: { 7: { thunder: true } } })).toEqual(['8-18']);
});

test('today’s window starts now', () => {
  expect(windowsToday({}, minutesLater(161))).toEqual(['now-18']);
});

test('the 19 calm minutes before a thunderstorm are no window', () => {
  expect(windowsToday({ inHour: { 9: { thunder: true } } }, minutesLater(161))).toEqual(['10-18']);
});

test('a day whose rest is lost to a storm is red', () => {
  const calm = { gustHubMs: 9.4 };
  const weather = { always: { gustHubMs: 20 }, inHour: { 6: calm, 7: calm } };

  expect(planToday(weather, minutesLater(240))).toMatchObject({ outlook: 'none', tone: 'stop' });
});

test('in the evening today is over', () => {
  expect(planToday({}, minutesLater(12 * 60))?.outlook).toBe('over');
});

test('days 8 to 14 get no windows', () => {
  const counts = planDays({}).map(({ windows }) => windows.length);

  expect(counts.join('')).toBe('11111110000000');
});

test('a day without gusts is unknown, not bad', () => {
  expect(planToday({ always: { gustHubMs: null } })?.outlook).toBe('unknown');
});
