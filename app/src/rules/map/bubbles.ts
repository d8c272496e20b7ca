import type { Box, Point } from './mercator';

/** Turbines that are drawn as one marker: where it stands, and the box around them. */
export interface Bubble extends Point, Box {
  count: number;
  plannedCount: number;
}

/** A heavier bubble takes in those that it would touch. It stays in place, so it meets no others. */
export function absorbTouching(bubbles: Bubble[], spacing: number): Bubble[] {
  const kept: Bubble[] = [];

  for (const bubble of [...bubbles].sort(heaviestFirst)) {
    const heavier = kept.find(
      ({ x, y }) => Math.abs(x - bubble.x) < spacing && Math.abs(y - bubble.y) < spacing,
    );

    if (heavier) absorb(heavier, bubble);
    else kept.push({ ...bubble });
  }
  return kept;
}

/** Ties go by place, so that the outcome is the same wherever the map was panned from. */
function heaviestFirst(a: Bubble, b: Bubble): number {
  return b.count - a.count || a.x - b.x || a.y - b.y;
}

function absorb(heavier: Bubble, lighter: Bubble): void {
  heavier.count += lighter.count;
  heavier.plannedCount += lighter.plannedCount;
  heavier.minX = Math.min(heavier.minX, lighter.minX);
  heavier.minY = Math.min(heavier.minY, lighter.minY);
  heavier.maxX = Math.max(heavier.maxX, lighter.maxX);
  heavier.maxY = Math.max(heavier.maxY, lighter.maxY);
}
