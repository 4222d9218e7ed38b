import { makeStyles } from '@rneui/themed';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

/** The empty state of one section. */
export function EmptyRow({ icon, message }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} tone="muted" />
      <Text variant="secondary" tone="muted" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { padding: SPACE.lg, borderRadius: CORNER_RADIUS.card, backgroundColor: colors.fill },
}));
