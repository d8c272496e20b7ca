import { convertTorque } from './formulas';
import type { TorqueUnit } from '../../types/torque';

test.each<[TorqueUnit, number]>([
  ['ft·lbf', 1.35582],
  ['in·lbf', 0.112985],
  ['kgf·m', 9.80665],
])('1 %s is %d Nm', (unit, nm) => {
  expect(convertTorque(1, unit, 'Nm')).toBeCloseTo(nm, 9);
});

test('a foot-pound is twelve inch-pounds', () => {
  expect(convertTorque(1, 'ft·lbf', 'in·lbf')).toBeCloseTo(12, 9);
});
