import { makeStyles } from '@rneui/themed';
import { Children } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, SPACE } from '../../lib/design/metrics.js';
import { Card } from './Card.js';

/** A card that draws a divider between its rows. */
export function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.md },
  divider: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
}));
