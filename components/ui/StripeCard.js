import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Card } from './Card.js';
import { Column, layoutStyles, Row } from './Layout.js';
import { Touchable } from './Touchable.js';

/**
 * A card with a stripe in the color of `tone`. `actions` render outside the pressable content,
 * since a screen reader cannot reach a button inside another button.
 */
export function StripeCard({ tone, actions, onPress, children }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Touchable style={styles.content} onPress={onPress}>
        <View style={[styles.stripe, { backgroundColor: colors.foreground[tone] }]} />
        <Column gap="xs" style={layoutStyles.fill}>
          {children}
        </Column>
      </Touchable>
      {actions && (
        <Row wraps style={[styles.actions, { borderColor: colors.border }]}>
          {actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  stripe: { width: 4, borderRadius: CORNER_RADIUS.pill },
  actions: { rowGap: 0, paddingHorizontal: SPACE.xs, borderTopWidth: BORDER_WIDTH },
});
