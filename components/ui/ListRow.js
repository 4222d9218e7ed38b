import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { IconBox } from './IconBox.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * An icon, then a title above a subtitle and a `badge` element, then `accessory` and, on a pressable
 * row, `trailingIcon`.
 */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  badge,
  accessory,
  trailingIcon = 'chevron-right',
  onPress,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {icon && !isLargeText && <IconBox name={icon} tone={tone} />}
      <Column gap="xs" style={styles.content}>
        <View style={styles.titles}>
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
      </Column>
      {accessory}
      {onPress && trailingIcon && <Icon name={trailingIcon} tone="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  content: { flex: 1, alignItems: 'flex-start' },
  titles: { alignSelf: 'stretch' },
});
