import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A bordered block with an optional heading. With `onPress`, the whole card is one button. */
export function Card({ title, onPress, style, children, ...containerProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} onPress={onPress} {...containerProps}>
      {title && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: colors.card,
  },
}));
