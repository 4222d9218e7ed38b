import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../providers/AppearanceProvider.js';

/** Hidden from screen readers, since every sheet and dialog has its own button that closes it. */
export function Backdrop({ onPress }) {
  const colors = useColors();

  // A press that dismisses the keyboard must not also close the modal and lose its input.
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
