import { makeStyles } from '@rneui/themed';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  REDUCED_MAX_FONT_SCALE,
  SPACE,
} from '../../lib/design/metrics.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const BUTTON_HEIGHT = 64;

/** `variant` is `primary`, `neutral`, `success` or `warning`. Other props go to `Touchable`. */
export function LargeButton({ title, icon, variant = 'primary', style, ...touchableProps }) {
  const styles = useStyles();
  const tone = variant === 'primary' ? 'inverse' : variant;
  return (
    <Touchable
      aria-label={title}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size="large" tone={tone} />}
      <Text
        variant="section"
        tone={tone}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.card,
  },
  primary: { backgroundColor: colors.foreground.accent, borderColor: colors.foreground.accent },
  neutral: { minHeight: CONTROL_HEIGHT, borderColor: colors.outline.neutral },
  success: { backgroundColor: colors.tint.success, borderColor: colors.foreground.success },
  warning: { backgroundColor: colors.tint.warning, borderColor: colors.foreground.warning },
  title: { flexShrink: 1, textAlign: 'center' },
}));
