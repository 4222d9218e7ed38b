import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../providers/AppearanceProvider.js';

/** Hidden from screen readers, since every sheet and dialog has its own button that closes it. */
export function Backdrop({ onPress }) {
  const colors = useColors();
  return (
    <Pressable
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      onPress={onPress}
    />
  );
}
