import type { Localizer } from './createLocalizer';
import { torqueRange, type PumpSetting } from '../rules/torque/pressure';
import type { ChartRow, TorqueUnit, Wrench } from '../types/torque';

/** Returns the torque range of a wrench's chart, such as "770 to 5400 Nm". */
export function chartRange(wrench: Wrench, unit: TorqueUnit, { t, format }: Localizer): string {
  const { min, max } = torqueRange(wrench, unit);

  return t('wrenches.range', { min: format.plainNumber(min), max: format.plainNumber(max), unit });
}

/** Names the two rows that a pressure lies between, so the user can check the printed chart. */
export function betweenRows(
  wrench: Wrench,
  { lower, upper }: PumpSetting,
  localizer: Localizer,
): string {
  return localizer.t('wrenches.between', {
    lower: chartRowText(wrench, lower, localizer),
    upper: chartRowText(wrench, upper, localizer),
  });
}

/** Returns a text such as "300 bar = 2310 Nm". */
export function chartRowText(
  { pressureUnit, torqueUnit }: Wrench,
  { pressure, torque }: ChartRow,
  { format }: Localizer,
): string {
  const parts = [
    format.plainNumber(pressure),
    pressureUnit,
    '=',
    format.plainNumber(torque),
    torqueUnit,
  ];

  return parts.join('\u00a0');
}
