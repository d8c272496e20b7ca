import { isDownloadDue, isFresh } from './freshness';
import { aWeather, FAILED_CHECK, minutesLater } from '../../../tests/fixtures/weather';
import { HOUR_MILLIS } from '../time';

test.each([
  [30, true],
  [31, false],
  [-0.5, true],
  [-5, false],
])('%s minutes after it was fetched, weather counts as fresh: %s', (minutes, expected) => {
  expect(isFresh(aWeather(), minutesLater(minutes))).toBe(expected);
});

test('on a phone whose clock is an hour fast, weather is fresh after its download', () => {
  expect(isFresh(aWeather({ clockOffsetMillis: -HOUR_MILLIS }), minutesLater(70))).toBe(true);
});

test.each([
  [15, false],
  [16, true],
])('%s minutes after weather came without warnings, a download is due: %s', (minutes, expected) => {
  expect(isDownloadDue(aWeather({ warnings: FAILED_CHECK }), minutesLater(minutes))).toBe(expected);
});

test('a changed hub height makes a download due at once', () => {
  expect(isDownloadDue(aWeather({ hubHeightChanged: true }), minutesLater(1))).toBe(true);
});
