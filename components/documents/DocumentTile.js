import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { DocumentThumbnail } from './DocumentThumbnail.js';

export const GRID_COLUMN_COUNT = 3;

export const DocumentTile = memo(function DocumentTile({ documentRecord }) {
  const router = useRouter();
  return (
    <Touchable
      style={styles.tile}
      onPress={() => router.push(getRecordRoute('documents', documentRecord))}
    >
      <DocumentThumbnail documentRecord={documentRecord} style={styles.thumbnail} />
      <Text variant="secondaryStrong" numberOfLines={2}>
        {documentRecord.name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: `${100 / GRID_COLUMN_COUNT}%`, gap: SPACE.xs, padding: SPACE.xs },
  thumbnail: { aspectRatio: 4 / 5 },
});
