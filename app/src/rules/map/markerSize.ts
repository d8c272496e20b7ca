export const SMALLEST_MARKER_PT = 48;
export const LARGEST_MARKER_PT = 56;

/** Returns the diameter in points. A count of three digits or more needs the larger bubble. */
export function clusterDiameter(count: number): number {
  return count < 100 ? SMALLEST_MARKER_PT : LARGEST_MARKER_PT;
}
