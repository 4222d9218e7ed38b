import clamp from 'lodash/clamp.js';
import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH } from '../../lib/design/metrics.js';
import { useFontScale } from '../useFontScale.js';

const MIN_COLUMN_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

export function useGridColumnCount() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const columnCount = Math.floor(Math.min(width, MAX_PAGE_WIDTH) / (MIN_COLUMN_WIDTH * fontScale));
  return clamp(columnCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
}
