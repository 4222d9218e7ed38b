import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { CORNER_RADIUS, REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { Backdrop } from './Backdrop.js';
import { layoutStyles, Row } from './Layout.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';
import { ModalHeading } from './ModalHeading.js';
import { ModalPortal } from './ModalPortal.js';
import { RoundButton } from './RoundButton.js';

const ENTERING_ANIMATION = FadeInDown.duration(160);

/** A bottom sheet, open for as long as it is mounted. `footer` stays below the scrolling content. */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageStyle = usePageStyle();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top + SPACE.xxxl,
    paddingBottom: insets.bottom + SPACE.lg,
  };

  return (
    <ModalPortal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already has as padding.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Backdrop onPress={onClose} />
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={ENTERING_ANIMATION}
          style={[pageStyle, styles.sheet, insetStyle]}
        >
          <Row>
            <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
              <ModalHeading style={layoutStyles.fill}>{title}</ModalHeading>
            </MaxFontScaleContext>
            <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: CORNER_RADIUS.sheet,
    borderTopRightRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACE.md },
}));
