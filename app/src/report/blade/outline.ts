/** The drawing is measured in points, and its y runs down from the blade's axis. */
export const DRAWING_WIDTH = 500;
export const HUB_X = 54;
export const TIP_X = 474;

/** The blade lies between these heights, and the pins stand outside them. */
export const BLADE_TOP = -20;
export const BLADE_BOTTOM = 40;

const ROOT_HALF_WIDTH = 13;
const OUTLINE_STEPS = 200;

/** `span` runs from 0 at the hub to 1 at the tip. */
export function xAt(span: number): number {
  return HUB_X + span * (TIP_X - HUB_X);
}

export function leadingEdgeY(span: number): number {
  return -edgeDistance(span, 19, 5);
}

export function trailingEdgeY(span: number): number {
  return edgeDistance(span, 44, 2);
}

/** An edge leaves the round root, tapers along a straight line, and is rounded off at the tip. */
function edgeDistance(span: number, taperStart: number, taperEnd: number): number {
  const shoulder = (1 - Math.cos(Math.PI * progress(span, 0.05, 0.22))) / 2;
  const taper = taperStart + (taperEnd - taperStart) * span;
  const tip = Math.sqrt(1 - progress(span, 0.95, 1) ** 2);

  return (ROOT_HALF_WIDTH * (1 - shoulder) + taper * shoulder) * tip;
}

function progress(span: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (span - from) / (to - from)));
}

/** Returns the outline as the points of an SVG polygon. */
export function outlinePoints(): string {
  const spans = Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) => step / OUTLINE_STEPS);
  const pointsOf = (edgeY: (span: number) => number) =>
    spans.map((span) => `${xAt(span).toFixed(2)},${edgeY(span).toFixed(2)}`);

  return [...pointsOf(leadingEdgeY), ...pointsOf(trailingEdgeY).reverse()].join(' ');
}
