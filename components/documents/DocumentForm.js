import { useTranslation } from 'react-i18next';
import { useOwnerState } from '../../hooks/documents/useOwnerState.js';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useNotificationOffsetDays } from '../../hooks/reminders/useNotificationOffsetDays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { documentFormSchema, getDocumentFormValues } from '../../lib/documents/documentForm.js';
import { saveDocument } from '../../lib/documents/documentOperations.js';
import { FormScreen } from '../forms/FormScreen.js';
import { DocumentFields } from './DocumentFields.js';

/** Edits the details of a saved document. */
export function DocumentForm({ documentRecord }) {
  const { t } = useTranslation();
  const commitWithReminder = useCommitWithReminder();
  const ownerState = useOwnerState();
  const savedOffsetDays = useNotificationOffsetDays(documentRecord);
  const form = useSchemaForm(
    documentFormSchema,
    getDocumentFormValues(ownerState, documentRecord, savedOffsetDays),
  );
  const { id, caseId } = documentRecord;

  return (
    <FormScreen
      form={form}
      title={t('documents.actions.editDetails')}
      onSave={(values) => commitWithReminder(saveDocument, { id, caseId, values })}
    >
      <DocumentFields form={form} />
    </FormScreen>
  );
}
