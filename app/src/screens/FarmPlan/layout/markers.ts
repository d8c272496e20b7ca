import type { Position, Turbine } from '@turmlog/contract';

import { distinctNames } from './names';
import { metresFrom, type Offset } from './view';
import type { Size } from '../../../types/map';

export const LABEL_LINE_PT = 15;
/** A wide character of the labels' font takes this much room. */
const CHARACTER_PT = 8;
const LABEL_PADDING_PT = 4;
const SYMBOL_RADIUS_PT = 13;
/** Symbols that are closer than this could not be tapped separately. */
const MIN_SPACING_PT = 30;

export type LabelBox = Offset & Size;

/**
 * A marker is one turbine, or several that are too close to be drawn apart. Its offset is in points
 * from the plan's origin.
 */
export interface PlanMarker extends Offset {
  /** The marker takes its position and name from this turbine. */
  turbine: Turbine;
  others: Turbine[];
  /** The label is null if there is no room at this scale. Its box is relative to the marker. */
  label: { lines: string[]; box: LabelBox } | null;
}

interface Layout {
  origin: Position;
  chosenId: string;
  metresPerPt: number;
  /** Labels keep clear of the dot at the phone's position. */
  phone?: Position | null;
}

/**
 * Places the labels so that none covers a symbol or another label. The chosen turbine's label is
 * placed first, and then the others in order.
 */
export function layOutMarkers(turbines: Turbine[], layout: Layout): PlanMarker[] {
  const markers = groupIntoMarkers(turbines, layout);
  const side = 2 * SYMBOL_RADIUS_PT;
  const { origin, metresPerPt, phone } = layout;
  const symbols = phone ? [...markers, pointsFrom(origin, phone, metresPerPt)] : markers;
  const namesOf = distinctNames(markers.map(({ turbine }) => turbine));
  const taken = symbols.map((marker) =>
    movedTo(marker, { x: -side / 2, y: -side / 2, width: side, height: side }),
  );

  for (const marker of markers) {
    const lines = withCount(namesOf(marker.turbine), marker.others);
    const box = boxesAround(lines).find((candidate) => isFree(movedTo(marker, candidate), taken));
    if (!box) continue;

    marker.label = { lines, box };
    taken.push(movedTo(marker, box));
  }
  return markers;
}

function groupIntoMarkers(
  turbines: Turbine[],
  { origin, chosenId, metresPerPt }: Layout,
): PlanMarker[] {
  const chosenFirst = [...turbines].sort(
    (a, b) => Number(b.id === chosenId) - Number(a.id === chosenId),
  );
  const markers: PlanMarker[] = [];

  for (const turbine of chosenFirst) {
    const { x, y } = pointsFrom(origin, turbine, metresPerPt);

    const shared = markers.find(
      (marker) => Math.hypot(marker.x - x, marker.y - y) < MIN_SPACING_PT,
    );
    if (shared) shared.others.push(turbine);
    else markers.push({ x, y, turbine, others: [], label: null });
  }
  return markers;
}

function pointsFrom(origin: Position, position: Position, metresPerPt: number): Offset {
  const { x, y } = metresFrom(origin, position);

  return { x: x / metresPerPt, y: y / metresPerPt };
}

function withCount(lines: string[], others: Turbine[]): string[] {
  return others.length === 0 ? lines : [...lines.slice(0, -1), `${lines.at(-1)} +${others.length}`];
}

/** Returns the candidate boxes for a label: below, above, right and left of its symbol. */
function boxesAround(lines: string[]): LabelBox[] {
  const width =
    Math.max(...lines.map(({ length }) => length)) * CHARACTER_PT + 3 * LABEL_PADDING_PT;
  const height = lines.length * LABEL_LINE_PT + LABEL_PADDING_PT;
  const gap = SYMBOL_RADIUS_PT + 1;

  return [
    { x: -width / 2, y: gap, width, height },
    { x: -width / 2, y: -gap - height, width, height },
    { x: gap, y: -height / 2, width, height },
    { x: -gap - width, y: -height / 2, width, height },
  ];
}

function movedTo({ x, y }: Offset, box: LabelBox): LabelBox {
  return { ...box, x: x + box.x, y: y + box.y };
}

function isFree(a: LabelBox, taken: LabelBox[]): boolean {
  return !taken.some(
    (b) =>
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height,
  );
}
