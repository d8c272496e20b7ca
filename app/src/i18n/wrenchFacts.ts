import type { Localizer } from './createLocalizer';
import { isCalibrationExpired } from '../rules/bolts/calibration';
import { torqueRange, type PumpSetting } from '../rules/torque/pressure';
import type { ChartRow, TorqueUnit, Wrench } from '../types/torque';

/** Returns the torque range of a wrench's chart, such as "770 to 5400 Nm". */
export function chartRange(wrench: Wrench, unit: TorqueUnit, { t, format }: Localizer): string {
  const { min, max } = torqueRange(wrench, unit);

  return t('wrenches.range', { min: format.plainNumber(min), max: format.plainNumber(max), unit });
}

/** Says how a calibration stands on an ISO day. It returns null for a tool without a date. */
export function calibrationStatus(
  calibratedUntil: string | null,
  day: string,
  { t, format }: Localizer,
): { tone: 'go' | 'caution'; label: string } | null {
  if (calibratedUntil === null) return null;

  const date = format.date(calibratedUntil);

  return isCalibrationExpired(calibratedUntil, day)
    ? { tone: 'caution', label: t('calibration.expired', { date }) }
    : { tone: 'go', label: t('calibration.valid', { date }) };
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
