import type { Turbine } from '@turmlog/contract';

/** The usual screening distance for falling and thrown ice. Null where the register lacks a size. */
export function iceDistanceM({ hubHeightM, rotorDiameterM }: Turbine): number | null {
  if (hubHeightM === null || rotorDiameterM === null) return null;

  return Math.ceil(1.5 * (hubHeightM + rotorDiameterM));
}
