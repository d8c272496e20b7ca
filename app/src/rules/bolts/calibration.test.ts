import { isCalibrationExpired } from './calibration';

test('a calibration holds on its last day', () => {
  expect(isCalibrationExpired('2027-06-30', '2027-06-30')).toBe(false);
});

test('a calibration has expired on the day after', () => {
  expect(isCalibrationExpired('2027-06-30', '2027-07-01')).toBe(true);
});

test('a tool without a date does not count as expired', () => {
  expect(isCalibrationExpired(null, '2027-07-01')).toBe(false);
});
