import type { Turbine } from '@turmlog/contract';
import { useMemo, useState, type ReactElement } from 'react';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { firstView } from './layout/firstView';
import { layOutMarkers, type PlanMarker } from './layout/markers';
import {
  draggedBy,
  isWithin,
  metresFrom,
  onScreen,
  PLAN_RANGE,
  viewOfAll,
  zoomedAt,
} from './layout/view';
import { MarkerButtons } from './MarkerButtons';
import { PlanControls } from './PlanControls';
import { PlanDrawing } from './PlanDrawing';
import { Column } from '../../components/Layout';
import { distanceM } from '../../rules/geo';
import type { Fix } from '../../types/location';
import type { Size } from '../../types/map';

const ZOOM_STEP = 1.6;
/** A marker this far outside the screen is still drawn, because its label can be visible. */
const OVERSCAN_PT = 140;

interface Props {
  origin: Turbine;
  /** The turbines are sorted by their distance from the origin, with the nearest first. */
  turbines: Turbine[];
  chosen: Turbine;
  fix: Fix | null;
  size: Size;
  onPressMarker: (marker: PlanMarker) => void;
}

/** Owns the plan's centre and zoom, and the gestures and buttons that change them. */
export function Plan({ origin, turbines, chosen, fix, size, onPressMarker }: Props): ReactElement {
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
    () => layOutMarkers(turbines, { origin, chosenId: chosen.id, metresPerPt, phone: fix }),
    [turbines, origin, chosen.id, metresPerPt, fix],
  );
  const originAt = onScreen({ x: 0, y: 0 }, view, size);
  const markers = laidOut
    .map((marker) => ({ ...marker, x: marker.x + originAt.x, y: marker.y + originAt.y }))
    .filter((marker) => isWithin(marker, size, OVERSCAN_PT));

  const chosenOffset = metresFrom(origin, chosen);
  const chosenAt = onScreen(chosenOffset, view, size);
  const phoneOffset =
    fix && distanceM(fix, chosen) <= PLAN_RANGE.radiusM ? metresFrom(origin, fix) : null;

  function zoom(steps: number): void {
    setView(
      zoomedAt(view, ZOOM_STEP ** steps, isWithin(chosenAt, size) ? chosenOffset : view.centre),
    );
  }

  function centre(): void {
    setView(
      phoneOffset
        ? viewOfAll([phoneOffset, chosenOffset], size)
        : { ...view, centre: chosenOffset },
    );
  }

  return (
    <>
      <GestureDetector gesture={gestures}>
        <Column grow collapsable={false} style={{ overflow: 'hidden' }}>
          <PlanDrawing
            size={size}
            metresPerPt={metresPerPt}
            originAt={originAt}
            markers={markers}
            chosenId={chosen.id}
            bearingLine={phoneOffset && { from: onScreen(phoneOffset, view, size), to: chosenAt }}
          />
          <MarkerButtons
            markers={markers.filter((marker) => isWithin(marker, size))}
            onPress={onPressMarker}
          />
        </Column>
      </GestureDetector>
      <PlanControls metresPerPt={metresPerPt} onZoom={zoom} onCentre={centre} />
    </>
  );
}
