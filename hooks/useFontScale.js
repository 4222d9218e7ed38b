import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../lib/design/metrics.js';

// Below this window width per unit of font scale, a long word no longer fits beside an icon.
const MIN_SCALED_WIDTH = 220;

/** Returns the factor by which the text of scrolling content is enlarged. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether text is so large for the window that rows should omit their decoration. */
export function useIsLargeText() {
  return useWindowDimensions().width / useFontScale() < MIN_SCALED_WIDTH;
}
