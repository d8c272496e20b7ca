import type { Turbine } from '@turmlog/contract';

import { distanceM } from './geo';

/** A turbine that is planned this close to an existing one is going to replace it. */
export const SAME_SPOT_M = 100;

/** Keeps the order, except that an existing turbine moves before a planned one on the same spot. */
export function existingFirst(turbines: Turbine[]): Turbine[] {
  const standing = turbines.filter(({ status }) => status === 'existing');
  const withRepeats = turbines.flatMap((turbine) =>
    turbine.status === 'planned'
      ? [...standing.filter((other) => distanceM(turbine, other) <= SAME_SPOT_M), turbine]
      : [turbine],
  );

  return [...new Set(withRepeats)];
}
