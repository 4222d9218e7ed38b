import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';

// Replaces RNEUI's LinearProgress, which rounds its accessibility value down to 0 or 1.
export function ProgressBar({ label, value, max }) {
  const styles = useStyles();
  const percentage = max === 0 ? 0 : Math.round((100 * value) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: CORNER_RADIUS.pill, backgroundColor: colors.border },
  bar: {
    height: SPACE.sm,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.foreground.accent,
  },
}));
