import type { Stroke } from '../types/signature';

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
