import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

/** Asks whether to keep or discard a draft. `isEdit` means that it edits a saved scan. */
export function LeaveDraftDialog({ isEdit, onKeep, onDiscard, onClose }) {
  const { t } = useTranslation();

  function closeAndKeep() {
    onClose();
    onKeep();
  }

  return (
    <ConfirmDialog
      title={t('documents.leave.title')}
      message={t(isEdit ? 'documents.leave.editMessage' : 'documents.leave.newMessage')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('forms.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    >
      <Button title={t('documents.leave.keep')} onPress={closeAndKeep} />
    </ConfirmDialog>
  );
}
