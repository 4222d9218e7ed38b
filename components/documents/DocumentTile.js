import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnerName } from '../../hooks/documents/useOwnerName.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { formatPageCount } from '../../lib/documents/pageCount.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { DocumentThumbnail } from './DocumentThumbnail.js';
import { ExpiryText } from './ExpiryText.js';

function PageCountBadge({ pageCount }) {
  const { t } = useTranslation();
  const text = formatPageCount(pageCount, t);
  if (text === null) {
    return null;
  }
  return (
    <View style={styles.pageCount}>
      <Badge icon={pageCount === null ? 'lock' : undefined} text={text} />
    </View>
  );
}

export const DocumentTile = memo(function DocumentTile({
  documentRecord,
  columnCount,
  showsOwner,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const maskText = useMaskText();
  const ownerName = useOwnerName(documentRecord);
  const isPdf = documentRecord.mime === PDF_MIME_TYPE;

  return (
    <Touchable
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
      onPress={() => router.navigate(getRecordRoute('documents', documentRecord))}
    >
      <View style={styles.details}>
        <Text variant="secondaryStrong" numberOfLines={2}>
          {maskText(documentRecord.name)}
        </Text>
        {showsOwner && ownerName && (
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {maskText(ownerName)}
          </Text>
        )}
        <ExpiryText documentRecord={documentRecord} />
        <SampleBadge record={documentRecord} />
      </View>
      <View>
        <DocumentThumbnail documentRecord={documentRecord} style={styles.thumbnail}>
          {isPdf && (
            <Text variant="label" tone="accent">
              {t('documents.pdf')}
            </Text>
          )}
        </DocumentThumbnail>
        {(isPdf || documentRecord.pages > 1) && <PageCountBadge pageCount={documentRecord.pages} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Reversed, so that a screen reader starts with the name although the thumbnail is on top.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    padding: SPACE.xs,
  },
  details: { alignItems: 'flex-start' },
  thumbnail: { aspectRatio: 4 / 5 },
  pageCount: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    left: SPACE.xs,
    alignItems: 'flex-end',
  },
});
