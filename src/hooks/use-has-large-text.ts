import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True when the phone's text size is so large that decoration must give its room to words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
