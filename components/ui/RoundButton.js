import { makeStyles } from '@rneui/themed';
import { BORDER_WIDTH, CORNER_RADIUS } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const TONE_BY_VARIANT = { primary: 'inverse', secondary: 'default', plain: 'muted' };

/** A button that shows only an icon. `label` is its name for screen readers. */
export function RoundButton({ icon, label, variant = 'secondary', isDisabled = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon name={icon} tone={TONE_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.pill },
  primary: { backgroundColor: colors.foreground.accent },
  secondary: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.35 },
}));
