import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Screen } from './Screen.js';
import { ScreenFooter } from './ScreenFooter.js';

// Keeps the message below the focused field visible too.
const FOCUSED_FIELD_MARGIN = 64;

/** Scrolling content between a fixed `header` and a `footer` that stays above the keyboard. */
export function ScrollScreen({ header, footer, children }) {
  const pageStyle = usePageStyle();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyle, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.xl, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
});
