import { isRoughFix, isRoughPosition } from './roughPosition';
import { aFix } from '../../tests/fixtures/turbine';

test.each([
  [51, 13, true],
  [52.07, 8.29, true],
  [52.071, 8.29, false],
  [52.07, 8.291234, false],
])('that the register’s %d, %d is rough is %s', (lat, lon, isRough) => {
  expect(isRoughPosition({ lat, lon })).toBe(isRough);
});

test.each([
  [100, false],
  [101, true],
  [null, false],
])('that a phone’s position with an accuracy of %s m is rough is %s', (accuracyM, isRough) => {
  expect(isRoughFix(aFix({ accuracyM }))).toBe(isRough);
});
