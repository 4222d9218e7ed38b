import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  REDUCED_MAX_FONT_SCALE,
  SPACE,
  TAB_BAR_HEIGHT,
} from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { useIsCovered } from '../../providers/AppLockProvider.js';
import { useOverlayStore } from '../../providers/OverlayProvider.js';
import { Button } from './Button.js';
import { Row } from './Layout.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';
import { RoundButton } from './RoundButton.js';
import { Text } from './Text.js';

const DISPLAY_DURATION_MS = 8000;

/** Returns the margin that clears the tab bar or the footer of the focused screen. */
function selectBottomMargin({ footerHeightsById }) {
  return Math.max(TAB_BAR_HEIGHT, ...Object.values(footerHeightsById)) + SPACE.md;
}

export function Toast() {
  const { t } = useTranslation();
  const colors = useColors();
  const pageStyle = usePageStyle();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const isCovered = useIsCovered();
  // A toast waits for the app to be unlocked, since a screen reader would announce it.
  const toast = useStore(store, (state) => (isCovered ? null : state.toast));
  const bottomMargin = useStore(store, selectBottomMargin);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    // An error stays until the user closes it.
    if (toast.tone === 'danger') {
      return undefined;
    }
    const timeoutId = setTimeout(() => store.setState({ toast: null }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);

  if (toast === null) {
    return null;
  }
  const { message, tone = 'neutral', action } = toast;
  const toneStyle = { backgroundColor: colors.tint[tone], borderColor: colors.foreground[tone] };
  const closeToast = () => store.setState({ toast: null });

  function runAction() {
    closeToast();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      testID="toast"
      offset={{ opened: insets.bottom }}
      style={[pageStyle, styles.container, { bottom: insets.bottom + bottomMargin }]}
    >
      <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
        <Row gap="xs" style={[styles.toast, toneStyle]}>
          <Text role="alert" variant="secondaryStrong" tone={tone} style={styles.message}>
            {message}
          </Text>
          {action && <Button variant="link" title={action.title} onPress={runAction} />}
          <RoundButton variant="plain" icon="x" label={t('common.dismiss')} onPress={closeToast} />
        </Row>
      </MaxFontScaleContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  toast: { padding: SPACE.xs, borderWidth: BORDER_WIDTH, borderRadius: CORNER_RADIUS.card },
  message: { flex: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
});
