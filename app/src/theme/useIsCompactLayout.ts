import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH_PT = 310;

/** Tells whether the user's text size is so large that elements in a row must be stacked. */
export function useIsCompactLayout(minRowWidthPt = MIN_ROW_WIDTH_PT): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < minRowWidthPt;
}
