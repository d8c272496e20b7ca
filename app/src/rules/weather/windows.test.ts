import { forecastDays } from './days';
import { planDay } from './windows';
import {
  aWeather,
  minutesLater,
  MORNING,
  type WeatherOptions,
} from '../../../tests/fixtures/weather';

const plans = (weather: WeatherOptions, now = MORNING) =>
  forecastDays(aWeather(weather), '2027-01-07', true).open.map((day) => planDay(day, 12, now));

const windowsToday = (inHour: WeatherOptions['inHour']) =>
  plans({ inHour })[0]?.windows.map(({ from, until }) => `${from}-${until}`);

test('a calm day is one window from 6 to 18', () => {
  expect(windowsToday({})).toEqual(['6-18']);
});

test.each([
  { gustHubMs: 12.1 },
  { gustHubMs: null },
  { thunder: true },
  { thunder: null },
  { icing: 'likely' as const },
  { icing: 'unknown' as const },
])('an hour with %j splits the window', (hour) => {
  expect(windowsToday({ 10: hour })).toEqual(['6-10', '11-18']);
});

test.each([{ gustHubMs: 12 }, { icing: 'possible' as const }])(
  'an hour with %j is in no window',
  (hour) => {
    expect(windowsToday({ 10: hour })).toEqual(['6-18']);
  },
);

test('a single good hour is no window', () => {
  expect(windowsToday({ 7: { thunder: true } })).toEqual(['8-18']);
});

test('a window that has ended is no longer offered', () => {
  const [today] = plans({ inHour: { 10: { thunder: true } } }, minutesLater(4 * 60));

  expect(today?.windows).toEqual([{ from: 11, until: 18 }]);
});

test('in the evening today is over', () => {
  expect(plans({}, minutesLater(12 * 60))[0]?.outlook).toBe('over');
});

test('days 8 to 14 get no windows', () => {
  expect(
    plans({})
      .map(({ windows }) => windows.length)
      .join(''),
  ).toBe('11111110000000');
});

test('a day without gusts is unknown, not bad', () => {
  expect(plans({ always: { gustHubMs: null } })[0]?.outlook).toBe('unknown');
});
