import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { CONTROL_HEIGHT, SPACE } from '../../lib/design/metrics.js';
import { EmptyView } from '../ui/EmptyView.js';

// Keeps the button below a focused field above the keyboard too.
const KEYBOARD_MARGIN = CONTROL_HEIGHT + 2 * SPACE.xxxl;

/** A scrolling `EmptyView` that replaces the content of a document. */
export function ViewerMessage(emptyViewProps) {
  const pageStyle = usePageStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle, styles.content]}
    >
      <EmptyView {...emptyViewProps} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
