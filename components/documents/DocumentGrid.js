import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { DocumentTile } from './DocumentTile.js';

/** A grid of a few documents inside a scroll view. */
export function DocumentGrid({ documents }) {
  return (
    <View style={styles.grid}>
      {documents.map((documentRecord) => (
        <DocumentTile key={documentRecord.id} documentRecord={documentRecord} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
});
