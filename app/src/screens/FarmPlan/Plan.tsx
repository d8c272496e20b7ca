import type { Turbine } from '@turmlog/contract';
import { useMemo, useState, type ReactElement } from 'react';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { PlanControls } from './PlanControls';
import { PlanDrawing } from './PlanDrawing';
import { SpotButtons } from './SpotButtons';
import { Column } from '../../components/Layout';
import { distanceM } from '../../rules/geo';
import { firstView } from '../../rules/plan/firstView';
import { layOutSpots, type Spot } from '../../rules/plan/spots';
import {
  draggedBy,
  isWithin,
  metresFrom,
  onScreen,
  PLAN_REACH,
  viewOfAll,
  zoomedAt,
} from '../../rules/plan/view';
import type { Fix } from '../../types/location';
import type { Size } from '../../types/map';

const ZOOM_STEP = 1.6;
/** A label can reach into the screen from a spot this far outside. */
const LABEL_REACH_PT = 140;

interface Props {
  origin: Turbine;
  /** Nearest to the origin first. */
  turbines: Turbine[];
  chosen: Turbine;
  fix: Fix | null;
  size: Size;
  onPressSpot: (spot: Spot) => void;
}

/** Holds what part of the plan shows, and the gestures and buttons that change it. */
export function Plan({ origin, turbines, chosen, fix, size, onPressSpot }: Props): ReactElement {
  const [view, setView] = useState(() => firstView(origin, turbines, size));
  const { metresPerPt } = view;

  const gestures = useSimultaneousGestures(
    usePanGesture({
      runOnJS: true,
      onUpdate: ({ changeX, changeY }) =>
        setView((old) => draggedBy(old, { x: changeX, y: changeY })),
    }),
    usePinchGesture({
      runOnJS: true,
      onUpdate: ({ scaleChange }) => setView((old) => zoomedAt(old, scaleChange)),
    }),
  );

  // The layout does not depend on the centre, so names keep their places during a drag.
  const laidOut = useMemo(
    () => layOutSpots(turbines, { origin, chosenId: chosen.id, metresPerPt, phone: fix }),
    [turbines, origin, chosen.id, metresPerPt, fix],
  );
  const originAt = onScreen({ x: 0, y: 0 }, view, size);
  const spots = laidOut
    .map((spot) => ({ ...spot, x: spot.x + originAt.x, y: spot.y + originAt.y }))
    .filter((spot) => isWithin(spot, size, LABEL_REACH_PT));

  const chosenPlace = metresFrom(origin, chosen);
  const chosenAt = onScreen(chosenPlace, view, size);
  const ownPlace =
    fix && distanceM(fix, chosen) <= PLAN_REACH.radiusM ? metresFrom(origin, fix) : null;

  function zoom(steps: number): void {
    setView(
      zoomedAt(view, ZOOM_STEP ** steps, isWithin(chosenAt, size) ? chosenPlace : view.centre),
    );
  }

  function centre(): void {
    setView(ownPlace ? viewOfAll([ownPlace, chosenPlace], size) : { ...view, centre: chosenPlace });
  }

  return (
    <>
      <GestureDetector gesture={gestures}>
        <Column grow collapsable={false} style={{ overflow: 'hidden' }}>
          <PlanDrawing
            size={size}
            metresPerPt={metresPerPt}
            originAt={originAt}
            spots={spots}
            chosenId={chosen.id}
            way={ownPlace && { from: onScreen(ownPlace, view, size), to: chosenAt }}
          />
          <SpotButtons spots={spots.filter((spot) => isWithin(spot, size))} onPress={onPressSpot} />
        </Column>
      </GestureDetector>
      <PlanControls metresPerPt={metresPerPt} onZoom={zoom} onCentre={centre} />
    </>
  );
}
