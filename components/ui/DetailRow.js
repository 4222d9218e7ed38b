import { View } from 'react-native';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

/** A labelled read-only value. `children` are buttons that act on it. */
export function DetailRow({ label, value, children }) {
  return (
    <Row gap="xs">
      <View accessible style={layoutStyles.fill}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text>{value}</Text>
      </View>
      {children}
    </Row>
  );
}
