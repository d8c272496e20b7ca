export const MIN_MARKER_PT = 48;
export const MAX_MARKER_PT = 56;

/** Returns the diameter in points. A count of three digits or more needs the larger bubble. */
export function clusterDiameter(count: number): number {
  return count < 100 ? MIN_MARKER_PT : MAX_MARKER_PT;
}
