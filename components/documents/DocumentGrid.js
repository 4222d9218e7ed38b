import { StyleSheet, View } from 'react-native';
import { useGridColumnCount } from '../../hooks/documents/useGridColumnCount.js';
import { SPACE } from '../../lib/design/metrics.js';
import { sortDocuments } from '../../lib/documents/documentLists.js';
import { DocumentTile } from './DocumentTile.js';

/** The first `rowCount` rows of a grid of `documents`, for use inside a scroll view. */
export function DocumentGrid({ documents, rowCount }) {
  const columnCount = useGridColumnCount();
  const visibleDocuments = sortDocuments(documents).slice(0, rowCount * columnCount);
  return (
    <View style={styles.grid}>
      {visibleDocuments.map((documentRecord) => (
        <DocumentTile
          key={documentRecord.id}
          documentRecord={documentRecord}
          columnCount={columnCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
});
