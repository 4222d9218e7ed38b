import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { IconBox } from './IconBox.js';
import { Column, layoutStyles } from './Layout.js';
import { Text } from './Text.js';

/** The empty or error state of a screen. `children` are the buttons of the next action. */
export function EmptyView({ icon, tone, title, message, children }) {
  return (
    <Column gap="md" style={styles.container}>
      <IconBox name={icon} tone={tone} isLarge />
      <Text role="heading" variant="section" style={layoutStyles.centeredText}>
        {title}
      </Text>
      <Text tone="muted" style={layoutStyles.centeredText}>
        {message}
      </Text>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.max,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
