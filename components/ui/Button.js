import { makeStyles, Button as ThemedButton } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  SPACE,
} from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONE_BY_VARIANT = {
  primary: 'inverse',
  secondary: 'default',
  danger: 'danger',
  link: 'accent',
};

/** `label` replaces `title` for screen readers, where the title alone is ambiguous. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}) {
  const styles = useStyles();
  const colors = useColors();
  const tone = isDisabled ? 'muted' : TONE_BY_VARIANT[variant];

  return (
    <ThemedButton
      type="clear"
      aria-label={label}
      aria-busy={isBusy}
      android_ripple={{ color: colors.ripple, foreground: true }}
      disabled={isDisabled || isBusy}
      containerStyle={[styles.container, style]}
      buttonStyle={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
      ]}
      onPress={() => onPress()}
    >
      {isBusy && <ActivityIndicator color={colors.foreground[tone]} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} style={[styles.title, icon && styles.titleAfterIcon]}>
        {title}
      </Text>
    </ThemedButton>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { maxWidth: '100%', borderRadius: CORNER_RADIUS.control },
  button: {
    minHeight: CONTROL_HEIGHT,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.control,
  },
  primary: { backgroundColor: colors.foreground.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline.neutral },
  danger: { backgroundColor: colors.tint.danger, borderColor: colors.outline.danger },
  link: { minHeight: MIN_TOUCH_SIZE, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  disabled: { backgroundColor: colors.fill, borderColor: colors.border },
  title: { flexShrink: 1, textAlign: 'center' },
  titleAfterIcon: { textAlign: 'left' },
}));
