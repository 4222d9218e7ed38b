import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { IconBox } from './IconBox.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** An icon, a title and a subtitle, then `accessory` or, on a pressable row, `trailingIcon`. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  accessory,
  trailingIcon = 'chevron-right',
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {icon && <IconBox name={icon} tone={tone} />}
      <View style={layoutStyles.fill}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
      {onPress && trailingIcon && <Icon name={trailingIcon} tone="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
});
