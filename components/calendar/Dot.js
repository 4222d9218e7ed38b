import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';

const DOT_SIZE = 7;

export function Dot({ tone }) {
  const color = useColors().foreground[tone];
  return (
    <View style={[styles.dot, { backgroundColor: color, borderColor: color }, styles[tone]]} />
  );
}

// At this size green, teal and blue look alike, so their shapes differ too.
const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: CORNER_RADIUS.pill },
  success: { borderRadius: 0 },
  accent: { borderWidth: 2, backgroundColor: 'transparent' },
  neutral: { opacity: 0.55 },
});
