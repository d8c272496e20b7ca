/**
 * A mark is an amber line on a wider dark one, so that it shows on any photo and in a grey print.
 * The widths are in the units of a mark's spots.
 */
export const MARK_STROKES = [
  { color: '#0B1A2C', width: 34 },
  { color: '#FFB81F', width: 20 },
];
