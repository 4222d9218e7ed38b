import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

export function Badge({ text, tone = 'neutral', icon }) {
  const colors = useColors();
  const toneStyle = { backgroundColor: colors.tint[tone], borderColor: colors.outline[tone] };
  return (
    <Row gap="xs" style={[styles.badge, toneStyle]}>
      {icon && <Icon name={icon} size="small" tone={tone} />}
      <Text variant="badge" tone={tone} style={layoutStyles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.sheet,
  },
});
