import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `label` is the name for screen readers. `children` render beside the box and also toggle it. */
export function Checkbox({ label, isChecked, style, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.target, style]}
      onPress={onPress}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" tone="inverse" />}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: CORNER_RADIUS.small,
  },
  checkedBox: { borderColor: colors.foreground.accent, backgroundColor: colors.foreground.accent },
}));
