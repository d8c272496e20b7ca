import type { TorqueUnit } from '../../types/torque';
import { toRadians } from '../geo';

const NM_PER_FOOT_POUND = 1.35582;

const NM_PER_UNIT: Record<TorqueUnit, number> = {
  Nm: 1,
  'ft·lbf': NM_PER_FOOT_POUND,
  'in·lbf': NM_PER_FOOT_POUND / 12,
  'kgf·m': 9.80665,
};

interface Lever {
  lengthMm: number;
  extensionMm: number;
  /** The angle is 0 when the extension is in line with the wrench. */
  angleDeg: number;
}

export function convertTorque(torque: number, from: TorqueUnit, to: TorqueUnit): number {
  // Dividing first leaves a torque exactly as it is when the units are the same.
  return torque * (NM_PER_UNIT[from] / NM_PER_UNIT[to]);
}

/** Returns the unit on a wrench's second scale. */
export function counterpartOf(unit: TorqueUnit): TorqueUnit {
  return unit === 'Nm' ? 'ft·lbf' : 'Nm';
}

export function settingWithExtension(
  torque: number,
  { lengthMm, extensionMm, angleDeg }: Lever,
): number {
  return (torque * lengthMm) / (lengthMm + extensionMm * Math.cos(toRadians(angleDeg)));
}

export function settingWithMultiplier(torque: number, torqueRatio: number): number {
  return torque / torqueRatio;
}
