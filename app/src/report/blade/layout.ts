import {
  BLADE_BOTTOM,
  BLADE_TOP,
  DRAWING_WIDTH,
  leadingEdgeY,
  TIP_X,
  trailingEdgeY,
  xAt,
} from './outline';
import type { FindingDetails } from '../../types/finding';
import type { NumberedFinding } from '../findingNumbers';

export const PIN_WIDTH = 24;
export const PIN_HEIGHT = 30;

/** The lines fan out to their pins over this height. */
const FAN_HEIGHT = 18;

interface Point {
  x: number;
  y: number;
}

interface LocatedFinding {
  finding: NumberedFinding;
  spot: Point;
}

/** A pin shows a finding's number, and its line leads from the finding's spot to its centre. */
export interface Pin extends LocatedFinding {
  centre: Point;
  line: Point[];
}

/** Places a pin for each finding that has a radius, so that no pin covers another. */
export function placePins(findings: NumberedFinding[], tipRadiusM: number): Pin[] {
  const located = findings
    .flatMap((finding) => {
      const { radiusM, side } = finding.details;

      return radiusM === null ? [] : { finding, spot: spotAt(radiusM / tipRadiusM, side) };
    })
    .sort((a, b) => a.spot.x - b.spot.x);
  const above = located.filter((entry) => !isBelow(entry));
  const below = located.filter(isBelow);

  return [...fanOut(above, BLADE_TOP), ...fanOut(below, BLADE_BOTTOM)];
}

function spotAt(span: number, side: FindingDetails['side']): Point {
  // A radius beyond the rotor is not drawn to scale, or a typing slip would shrink the blade.
  if (span > 1) return { x: TIP_X + 14, y: 0 };
  if (side === 'leadingEdge') return { x: xAt(span), y: leadingEdgeY(span) };
  if (side === 'trailingEdge') return { x: xAt(span), y: trailingEdgeY(span) };

  return { x: xAt(span), y: 0 };
}

function isBelow({ finding: { details } }: LocatedFinding): boolean {
  return details.side === 'trailingEdge' || details.side === 'pressureSide';
}

/** Pins keep the order of their spots, so no lines cross. Too many for one row take turns in several. */
function fanOut(located: LocatedFinding[], startY: number): Pin[] {
  const gap = Math.min(PIN_WIDTH, (DRAWING_WIDTH - PIN_WIDTH) / located.length);
  const rowCount = Math.ceil(PIN_WIDTH / gap);
  const outwards = Math.sign(startY);
  const fanEndY = startY + outwards * FAN_HEIGHT * rowCount;
  const spotXs = located.map(({ spot }) => spot.x);

  return located.map(({ finding, spot }, index) => {
    const x = spreadX(spotXs, index, gap);
    const row = index % rowCount;
    const centre = { x, y: fanEndY + outwards * (row + 0.5) * PIN_HEIGHT };
    const line = [spot, { x: spot.x, y: startY }, { x, y: fanEndY }, centre];

    return { finding, spot, centre, line };
  });
}

/** A pin stands halfway between where its left and its right neighbours would push it. */
function spreadX(spotXs: number[], index: number, gap: number): number {
  const pushedTo = spotXs.map((x, other) => x + (index - other) * gap);
  const fromLeft = Math.max(...pushedTo.slice(0, index + 1));
  const fromRight = Math.min(...pushedTo.slice(index));
  const minX = PIN_WIDTH / 2 + index * gap;
  const maxX = DRAWING_WIDTH - PIN_WIDTH / 2 - (spotXs.length - 1 - index) * gap;

  return Math.min(maxX, Math.max(minX, (fromLeft + fromRight) / 2));
}
