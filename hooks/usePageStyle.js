import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH, SPACE, WIDE_SCREEN_WIDTH } from '../lib/design/metrics.js';

/** Returns the style that gives a block the page's width and margins. */
export function usePageStyle() {
  const { width } = useWindowDimensions();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: width >= WIDE_SCREEN_WIDTH ? SPACE.xxl : SPACE.lg,
  };
}
