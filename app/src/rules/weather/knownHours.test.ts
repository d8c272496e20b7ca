import { knownHours } from './knownHours';
import { aWeather, minutesLater, warningsWith } from '../../../tests/fixtures/weather';
import { berlinHour } from '../berlin';

test('a rougher snapshot raises the gust of its hour', () => {
  const weather = aWeather();
  weather.snapshot.gustHubMs = 18;

  expect(knownHours(weather)[6]?.gustHubMs).toBe(18);
});

test('a calm snapshot does not fill in for an unknown hour', () => {
  const weather = aWeather({ inHour: { 6: { gustHubMs: null } } });
  weather.snapshot.gustHubMs = 3;

  expect(knownHours(weather)[6]?.gustHubMs).toBeNull();
});

test.each([
  ['from 08:30 to 10:00', { onset: at(150), expires: at(240) }, [8, 9]],
  ['from 06:00 without an end', { expires: null }, [6, 7, 8]],
])('a thunderstorm warning %s means thunder in its hours', (_name, times, expected) => {
  const weather = aWeather({ warnings: warningsWith({ thunderstorm: true, ...times }) });

  const thundery = knownHours(weather).filter((hour) => hour.thunder);

  expect(thundery.map((hour) => berlinHour(hour.time))).toEqual(expected);
});

function at(minutesAfterSix: number): string {
  return minutesLater(minutesAfterSix).toISOString();
}
