import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../lib/design/metrics.js';

/** A `Pressable` with the minimum touch size and pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
