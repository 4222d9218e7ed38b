import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../providers/AppearanceProvider.js';

/** Hidden from screen readers, since every sheet and dialog has its own button that closes it. */
export function Backdrop({ onPress }) {
  const colors = useColors();

  // With the keyboard open, a tap outside means "hide the keyboard", not "discard what I typed".
  const handlePress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onPress());

  return (
    <Pressable
      aria-hidden
      accessible={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      onPress={handlePress}
    />
  );
}
