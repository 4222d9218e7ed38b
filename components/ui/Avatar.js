import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { CONTROL_HEIGHT, CORNER_RADIUS } from '../../lib/design/metrics.js';
import { extractInitials } from '../../lib/profiles/initials.js';
import { Text } from './Text.js';

export function Avatar({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="strong" tone="accent" allowFontScaling={false}>
        {extractInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.tint.accent,
  },
}));
