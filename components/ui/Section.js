import { StyleSheet } from 'react-native';
import { Badge } from './Badge.js';
import { Column, layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

/** A heading with an optional `count` and `action` element, above `children`. */
export function Section({ title, count = 0, action, children }) {
  return (
    <Column>
      <Row wraps style={styles.header}>
        <Row style={styles.title}>
          <Text role="heading" variant="section" style={layoutStyles.shrink}>
            {title}
          </Text>
          {count > 0 && <Badge text={count} />}
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
