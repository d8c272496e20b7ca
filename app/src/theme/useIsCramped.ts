import { useWindowDimensions } from 'react-native';

const ROOMY_FROM_DP = 310;

/** True when the user's text is so large that what stands side by side must stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < ROOMY_FROM_DP;
}
