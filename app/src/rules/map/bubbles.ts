import type { Box, Point } from './mercator';

/** A bubble is a group of turbines that is drawn as one marker, with its position and bounding box. */
export interface Bubble extends Point, Box {
  count: number;
  plannedCount: number;
}

/**
 * Merges each bubble into a larger one that it would touch. The larger one stays in place, so
 * merging causes no new overlaps.
 */
export function mergeOverlapping(bubbles: Bubble[], spacing: number): Bubble[] {
  const merged: Bubble[] = [];

  for (const bubble of [...bubbles].sort(largestFirst)) {
    const larger = merged.find(
      ({ x, y }) => Math.abs(x - bubble.x) < spacing && Math.abs(y - bubble.y) < spacing,
    );

    if (larger) mergeInto(larger, bubble);
    else merged.push({ ...bubble });
  }
  return merged;
}

/** Ties are broken by position, so that the result does not depend on how the map was panned. */
function largestFirst(a: Bubble, b: Bubble): number {
  return b.count - a.count || a.x - b.x || a.y - b.y;
}

function mergeInto(larger: Bubble, smaller: Bubble): void {
  larger.count += smaller.count;
  larger.plannedCount += smaller.plannedCount;
  larger.minX = Math.min(larger.minX, smaller.minX);
  larger.minY = Math.min(larger.minY, smaller.minY);
  larger.maxX = Math.max(larger.maxX, smaller.maxX);
  larger.maxY = Math.max(larger.maxY, smaller.maxY);
}
