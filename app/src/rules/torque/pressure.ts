import { convertTorque } from './formulas';
import type { ChartRow, TorqueUnit, Wrench } from '../../types/torque';

export interface PumpSetting {
  pressure: number;
  /** The pressure is interpolated between these two rows. */
  lower: ChartRow;
  upper: ChartRow;
}

/** Returns null for a torque outside the chart, where nothing is known about the wrench. */
export function pumpSetting(
  { chart, torqueUnit }: Wrench,
  torque: number,
  unit: TorqueUnit,
): PumpSetting | null {
  const wanted = convertTorque(torque, unit, torqueUnit);
  const upperIndex = chart.findIndex((row, index) => index > 0 && row.torque >= wanted);
  const lower = chart[upperIndex - 1];
  const upper = chart[upperIndex];
  if (!lower || !upper || wanted < lower.torque) return null;

  const share = (wanted - lower.torque) / (upper.torque - lower.torque);
  const rounded = Math.round(lower.pressure + share * (upper.pressure - lower.pressure));

  // Rounding must not lead out of a chart that ends at 689.5 bar.
  return { pressure: Math.min(upper.pressure, Math.max(lower.pressure, rounded)), lower, upper };
}

/**
 * Returns the chart's torque range. Converted ends are rounded inwards, so that both are valid
 * input.
 */
export function torqueRange(
  { chart, torqueUnit }: Wrench,
  unit: TorqueUnit,
): { min: number; max: number } {
  const torques = chart.map(({ torque }) => convertTorque(torque, torqueUnit, unit));
  const min = Math.min(...torques);
  const max = Math.max(...torques);

  return unit === torqueUnit
    ? { min, max }
    : { min: Math.ceil(min * 10) / 10, max: Math.floor(max * 10) / 10 };
}
