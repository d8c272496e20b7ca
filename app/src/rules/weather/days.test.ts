import { forecastDays } from './days';
import { aWeather } from '../../../tests/fixtures/weather';

test.each(['2027-03-26', '2027-10-29'])(
  'across the clock change after %s no day comes twice',
  (today) => {
    const { open } = forecastDays(aWeather({ fetchedAt: new Date(today) }), today, true);

    expect(open).toHaveLength(14);
  },
);

test('a cached forecast loses the days that have passed', () => {
  expect(forecastDays(aWeather(), '2027-01-09', true).open[0]?.date).toBe('2027-01-09');
});

test('a day stays a trend while its forecast grows old', () => {
  expect(forecastDays(aWeather(), '2027-01-14', true).open[0]?.isTrend).toBe(true);
});
