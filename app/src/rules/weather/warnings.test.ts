import { keepKnownWarnings, standingWarnings } from './warnings';
import { aWeather, minutesLater, warningsWith } from '../../../tests/fixtures/weather';

test.each([
  [359, 1],
  [360, 0],
])('%i minutes into a six-hour warning, %i stands', (minutes, count) => {
  expect(standingWarnings(warningsWith(), minutesLater(minutes))).toHaveLength(count);
});

test.each([
  [179, 1],
  [180, 0],
])('%i minutes after a warning without an end was checked, %i stands', (minutes, count) => {
  expect(standingWarnings(warningsWith({ expires: null }), minutesLater(minutes))).toHaveLength(
    count,
  );
});

test('a failed check keeps the warnings that the phone had', () => {
  const downloaded = aWeather({ warnings: { status: 'unavailable', checkedAt: null, items: [] } });

  const { warnings } = keepKnownWarnings(downloaded, aWeather({ warnings: warningsWith() }));

  expect(warnings).toEqual({ ...warningsWith(), status: 'unavailable' });
});

test('"not covered" lifts no saved warning', () => {
  const downloaded = aWeather({ warnings: { ...warningsWith(), status: 'notCovered', items: [] } });

  const { warnings } = keepKnownWarnings(downloaded, aWeather({ warnings: warningsWith() }));

  expect(warnings.items).toHaveLength(1);
});

test('a check that finds nothing lifts a saved warning', () => {
  expect(
    keepKnownWarnings(aWeather(), aWeather({ warnings: warningsWith() })).warnings.items,
  ).toEqual([]);
});
