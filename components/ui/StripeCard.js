import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Card } from './Card.js';
import { Column, layoutStyles } from './Layout.js';
import { Touchable } from './Touchable.js';

/**
 * A card with a stripe in the color of `tone`. `actions` render outside the pressable content,
 * since a screen reader cannot reach a button inside another button.
 */
export function StripeCard({ tone, actions, onPress, children }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.foreground[tone] }]} />
      <Column style={layoutStyles.fill}>
        <Touchable style={styles.content} onPress={onPress}>
          {children}
        </Touchable>
        {actions}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACE.md },
  stripe: { width: 4, borderRadius: CORNER_RADIUS.pill },
  content: { gap: SPACE.xs, justifyContent: 'center' },
});
