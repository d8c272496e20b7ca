import type { Wording } from './createLocale';
import { torqueRange, type PumpSetting } from '../rules/torque/pressure';
import type { ChartRow, TorqueUnit, Wrench } from '../types/torque';

/** "770 to 5400 Nm" */
export function chartRange(wrench: Wrench, unit: TorqueUnit, { t, format }: Wording): string {
  const { min, max } = torqueRange(wrench, unit);

  return t('wrenches.range', { min: format.plainNumber(min), max: format.plainNumber(max), unit });
}

/** Names the two rows, so that the user can check them against the printed chart. */
export function betweenRows(
  { pressureUnit, torqueUnit }: Wrench,
  { lower, upper }: PumpSetting,
  { t, format }: Wording,
): string {
  const describe = ({ pressure, torque }: ChartRow) =>
    [format.plainNumber(pressure), pressureUnit, '=', format.plainNumber(torque), torqueUnit].join(
      '\u00a0',
    );

  return t('wrenches.between', { lower: describe(lower), upper: describe(upper) });
}
