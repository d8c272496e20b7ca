import type { Turbine } from '@turmlog/contract';

import { layOutMarkers } from './markers';
import { metresFrom, viewOfAll, type PlanView } from './view';
import { distanceM } from '../../../rules/geo';
import type { Size } from '../../../types/map';

const INITIAL_NEIGHBOURS = { radiusM: 2500, limit: 12 };

/** Returns a view of the turbine and as many of its nearest neighbours as have room for a label. */
export function firstView(origin: Turbine, nearestFirst: Turbine[], size: Size): PlanView {
  const close = nearestFirst
    .filter(isFirstAtItsPosition)
    .slice(0, INITIAL_NEIGHBOURS.limit)
    .filter((turbine) => distanceM(origin, turbine) <= INITIAL_NEIGHBOURS.radiusM);

  for (let count = close.length; count > 1; count--) {
    const shown = close.slice(0, count);
    const view = viewOfAll(
      shown.map((turbine) => metresFrom(origin, turbine)),
      size,
    );

    const markers = layOutMarkers(shown, {
      origin,
      chosenId: origin.id,
      metresPerPt: view.metresPerPt,
    });
    if (markers.every(({ label }) => label !== null)) return view;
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
