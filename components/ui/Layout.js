import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
});

/** `gap` is a key of `SPACE`. */
export function Row({ gap = 'sm', wraps = false, style, ...viewProps }) {
  const gapStyle = { columnGap: SPACE[gap], rowGap: SPACE[gap] };
  return <View style={[styles.row, wraps && styles.wrap, gapStyle, style]} {...viewProps} />;
}

/** `gap` is a key of `SPACE`. */
export function Column({ gap = 'sm', style, ...viewProps }) {
  return <View style={[{ gap: SPACE[gap] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
