import type { Turbine } from '@turmlog/contract';

/** Returns the usual safety distance for falling and thrown ice, or null if a dimension is unknown. */
export function iceDistanceM({ hubHeightM, rotorDiameterM }: Turbine): number | null {
  if (hubHeightM === null || rotorDiameterM === null) return null;

  return Math.ceil(1.5 * (hubHeightM + rotorDiameterM));
}
