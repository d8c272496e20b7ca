import { pumpSetting, torqueRange } from './pressure';
import { aWrench } from '../../../tests/fixtures/wrench';
import { TORQUE_UNITS } from '../../types/torque';

const wrench = aWrench({
  chart: [
    { pressure: 300, torque: 2310 },
    { pressure: 400, torque: 3090 },
    { pressure: 689.5, torque: 5000 },
  ],
});

test.each([
  [2310, 300],
  [2800, 363],
  [3090, 400],
  [4045, 545],
  [5000, 689.5],
])('%d Nm needs %d bar', (torque, pressure) => {
  expect(pumpSetting(wrench, torque, 'Nm')?.pressure).toBe(pressure);
});

test.each([2309.9, 5000.1])('%d Nm is beyond the chart', (torque) => {
  expect(pumpSetting(wrench, torque, 'Nm')).toBeNull();
});

test('a torque in another unit is converted to the chart’s', () => {
  expect(pumpSetting(wrench, 2065.2, 'ft·lbf')?.pressure).toBe(363);
});

test.each(TORQUE_UNITS)('both ends of the range in %s get a pressure', (unit) => {
  const { min, max } = torqueRange(wrench, unit);

  expect([pumpSetting(wrench, min, unit), pumpSetting(wrench, max, unit)]).not.toContain(null);
});
