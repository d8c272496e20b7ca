import { isRoughFix, isRoughRegisterPosition } from './roughPosition';
import { aFix } from '../../tests/fixtures/turbine';

test.each([
  [51, 13],
  [52.07, 8.29],
])('the register’s %d, %d is rough', (lat, lon) => {
  expect(isRoughRegisterPosition({ lat, lon })).toBe(true);
});

test.each([
  [52.071, 8.29],
  [52.07, 8.291234],
])('the register’s %d, %d is not rough', (lat, lon) => {
  expect(isRoughRegisterPosition({ lat, lon })).toBe(false);
});

test('a phone’s position with an accuracy of 101 m is rough', () => {
  expect(isRoughFix(aFix({ accuracyM: 101 }))).toBe(true);
});

test('a phone’s position with an accuracy of 100 m is not rough', () => {
  expect(isRoughFix(aFix({ accuracyM: 100 }))).toBe(false);
});

test('a phone’s position of unknown accuracy is not rough', () => {
  expect(isRoughFix(aFix({ accuracyM: null }))).toBe(false);
});
