import { SIGNATURE_BOX, type Stroke } from '../types/signature';

/** Returns an SVG path. With round line caps, a stroke of one point shows as a dot. */
export function strokesPath(strokes: Stroke[]): string {
  return strokes.map(strokePath).join('');
}

/** The line curves from one midpoint to the next, because a quick finger leaves few points. */
function strokePath(stroke: Stroke): string {
  const segments = stroke.map(([x, y], index) => {
    const [nextX, nextY] = stroke[index + 1] ?? [x, y];
    const start = index === 0 ? `M${x} ${y}` : '';

    return `${start}Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });

  return segments.join('');
}

export interface PadTouch {
  x: number;
  y: number;
}

/** A finger that leaves the pad draws along its edge. */
export function pointInBox({ x, y }: PadTouch, padWidth: number): Stroke[number] {
  const scale = SIGNATURE_BOX.width / padWidth;
  const fit = (value: number, limit: number) =>
    Math.min(Math.max(Math.round(value * scale), 0), limit);

  return [fit(x, SIGNATURE_BOX.width), fit(y, SIGNATURE_BOX.height)];
}
