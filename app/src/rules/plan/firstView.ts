import type { Turbine } from '@turmlog/contract';

import { layOutSpots } from './spots';
import { metresFrom, viewOfAll, type PlanView } from './view';
import type { Size } from '../../types/map';
import { distanceM } from '../geo';

const FIRST_SHOWN = { radiusM: 2500, most: 12 };

/** The turbine with as many of its nearest neighbours as can all show their names. */
export function firstView(origin: Turbine, nearestFirst: Turbine[], size: Size): PlanView {
  const close = nearestFirst
    .filter(isFirstAtItsPosition)
    .slice(0, FIRST_SHOWN.most)
    .filter((turbine) => distanceM(origin, turbine) <= FIRST_SHOWN.radiusM);

  for (let count = close.length; count > 1; count--) {
    const shown = close.slice(0, count);
    const view = viewOfAll(
      shown.map((turbine) => metresFrom(origin, turbine)),
      size,
    );

    const spots = layOutSpots(shown, {
      origin,
      chosenId: origin.id,
      metresPerPt: view.metresPerPt,
    });
    if (spots.every(({ label }) => label !== null)) return view;
  }
  return viewOfAll([{ x: 0, y: 0 }], size);
}

function isFirstAtItsPosition(
  { lat, lon }: Turbine,
  index: number,
  nearestFirst: Turbine[],
): boolean {
  const before = nearestFirst[index - 1];

  return before?.lat !== lat || before.lon !== lon;
}
