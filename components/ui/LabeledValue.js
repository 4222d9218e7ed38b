import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

// Below this width, the buttons wrap below the value, so that an identifier is not split.
const MIN_VALUE_WIDTH = 130;

/** A labeled read-only value. `children` are buttons that act on it. */
export function LabeledValue({ label, value, children }) {
  const fontScale = useFontScale();
  return (
    <Row wraps gap="xs" style={styles.row}>
      <View accessible style={[styles.text, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text>{value}</Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, maxWidth: '100%' },
});
