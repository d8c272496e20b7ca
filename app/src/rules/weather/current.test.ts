import { currentVerdict, currentWeather, isFresh, limitCrossing } from './current';
import { aWeather, minutesLater, MORNING } from '../../../tests/fixtures/weather';

test.each([
  [30, true],
  [31, false],
  [-0.5, true],
  [-5, false],
])('%s minutes after it was fetched, weather counts as fresh: %s', (minutes, expected) => {
  expect(isFresh(aWeather().snapshot, minutesLater(minutes))).toBe(expected);
});

test('a rougher hour that has begun since the snapshot raises the gust', () => {
  const weather = aWeather({ fetchedAt: minutesLater(50), inHour: { 7: { gustHubMs: 15 } } });

  expect(currentWeather(weather, minutesLater(65)).gustHubMs).toBe(15);
});

test('possible ice in an hour that has begun since the snapshot counts for now', () => {
  const weather = aWeather({ fetchedAt: minutesLater(50), inHour: { 7: { icing: 'possible' } } });

  expect(currentWeather(weather, minutesLater(65)).icing).toBe('possible');
});

test('an old forecast above the limit still warns', () => {
  const current = currentWeather(aWeather({ always: { gustHubMs: 15 } }), minutesLater(120));

  expect(currentVerdict(current, 12)).toBe('above');
});

test('past the end of the saved forecast the gust is unknown', () => {
  const current = currentWeather(aWeather(), new Date('2027-02-01'));

  expect(currentVerdict(current, 12)).toBe('unknown');
});

test('a crossing of the limit more than six hours ahead is not announced', () => {
  expect(limitCrossing(aWeather({ inHour: { 13: { gustHubMs: 15 } } }), 12, MORNING)).toBeNull();
});
