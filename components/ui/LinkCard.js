import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** A card with one pressable row. Its props go to `ListRow`. */
export function LinkCard(rowProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
