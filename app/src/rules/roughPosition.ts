import type { Position } from '@turmlog/contract';

import type { Fix } from '../types/location';

/** A position that may be further off than this could be the next turbine's. */
export const MAX_POSITION_ERROR_M = 100;

/**
 * A register position with two decimals is accurate to a kilometre at best, and often a
 * placeholder.
 */
export function isRoughRegisterPosition({ lat, lon }: Position): boolean {
  return [lat, lon].every((degrees) => Math.round(degrees * 100) / 100 === degrees);
}

/** A phone gives a rough position without satellites, or when the user has allowed no precise one. */
export function isRoughFix({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM > MAX_POSITION_ERROR_M;
}
