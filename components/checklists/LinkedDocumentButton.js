import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useRecordById } from '../../hooks/useRecords.js';
import { MIN_TOUCH_SIZE, SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { DocumentThumbnail } from '../documents/DocumentThumbnail.js';
import { Touchable } from '../ui/Touchable.js';

/** A thumbnail that opens the document `documentId` in the viewer. */
export function LinkedDocumentButton({ documentId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const maskText = useMaskText();
  const documentRecord = useRecordById('documents', documentId);

  if (documentRecord === undefined) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('checklists.document.open', { name: maskText(documentRecord.name) })}
      style={styles.button}
      onPress={() => router.navigate(getRecordRoute('documents', { id: documentId }))}
    >
      <DocumentThumbnail documentRecord={documentRecord} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACE.sm },
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
