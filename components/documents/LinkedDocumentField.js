import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useControlStyles } from '../../hooks/useControlStyles.js';
import { useRecordById } from '../../hooks/useRecords.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { Row } from '../ui/Layout.js';
import { PickerButton } from '../ui/PickerButton.js';
import { RoundButton } from '../ui/RoundButton.js';
import { DocumentPickerSheet } from './DocumentPickerSheet.js';
import { DocumentRow } from './DocumentRow.js';

function LinkedDocument({ documentRecord, onRemove }) {
  const { t } = useTranslation();
  const router = useRouter();
  const maskText = useMaskText();
  const controlStyles = useControlStyles();
  return (
    <Row style={controlStyles.control}>
      <DocumentRow
        aria-label={t('documents.link.open', { name: maskText(documentRecord.name) })}
        documentRecord={documentRecord}
        style={styles.row}
        onPress={() => router.navigate(getRecordRoute('documents', documentRecord))}
      />
      <RoundButton variant="plain" icon="x" label={t('documents.link.remove')} onPress={onRemove} />
    </Row>
  );
}

/**
 * Edits the `documentId` of a form for a record of the case `caseId`. `extraActions` are
 * `ActionSheet` actions, shown above the documents.
 */
export function LinkedDocumentField({ control, caseId, label, extraActions = [] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'documentId' });
  const documentRecord = useRecordById('documents', field.value);
  const [isOpen, setIsOpen] = useState(false);
  const { onChange } = field;
  const isDocumentDeleted = Boolean(field.value) && documentRecord === undefined;

  // The user can open the linked document from this form and delete it there.
  useEffect(() => {
    if (isDocumentDeleted) {
      onChange(null);
    }
  }, [isDocumentDeleted, onChange]);

  return (
    <FieldLayout label={label} error={fieldState.error}>
      {documentRecord ? (
        <LinkedDocument documentRecord={documentRecord} onRemove={() => onChange(null)} />
      ) : (
        <PickerButton
          label={label}
          icon="paperclip"
          placeholder={t('documents.link.placeholder')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <DocumentPickerSheet
          title={label}
          caseId={caseId}
          extraActions={extraActions}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, paddingLeft: SPACE.sm } });
