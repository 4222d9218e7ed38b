import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';

export function IconBox({ name, tone = 'accent', isLarge = false }) {
  const colors = useColors();
  return (
    <View style={[styles.box, isLarge && styles.largeBox, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={name} tone={tone} size={isLarge ? 'large' : 'medium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 38,
    height: 38,
    borderRadius: CORNER_RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeBox: { width: 60, height: 60, borderRadius: CORNER_RADIUS.sheet },
});
