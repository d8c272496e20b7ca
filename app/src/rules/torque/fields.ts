import type { TorqueFieldName } from '../../types/torque';
import { parseNumber, type TypedNumber } from '../typedNumber';

/** A shorter length was probably typed in centimetres or inches. */
export const MIN_USUAL_WRENCH_MM = 150;

const ANGLE_RANGE = { min: 0, max: 90 };
const RATIO_RANGE = { min: 1, max: 500 };
/** A multiplier's nameplate gives its ratio as "25:1" or "1:25". */
const TO_ONE = /^1\s*:|:\s*1$/;

export function parseTorqueFields(
  typed: Record<TorqueFieldName, string>,
): Record<TorqueFieldName, TypedNumber> {
  return {
    torque: parseNumber(typed.torque),
    length: parseNumber(typed.length),
    extension: parseNumber(typed.extension),
    angle: parseNumber(typed.angle.trim() || '0', ANGLE_RANGE),
    ratio: parseNumber(typed.ratio.trim().replace(TO_ONE, ''), RATIO_RANGE),
  };
}
