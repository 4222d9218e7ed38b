import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions.js';
import { JPEG_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Sheet } from '../ui/Sheet.js';
import { NoticeDateOptions } from './NoticeDateOptions.js';

/** The button that offers every action on a document except sharing. */
export function DocumentMenu({ documentRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { editDetails, editPages, toggleArchived, deleteRecord } =
    useDocumentActions(documentRecord);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const { mime, type, caseId, isArchived } = documentRecord;

  const actions = [
    { icon: 'edit-2', title: t('documents.actions.editDetails'), onPress: editDetails },
    mime === JPEG_MIME_TYPE && {
      icon: 'crop',
      title: t('documents.actions.editPages'),
      onPress: editPages,
    },
    (caseId || type === 'notice') && {
      icon: 'calendar',
      title: t('documents.actions.addDate'),
      onPress: () => setOpenModal('addDate'),
    },
    {
      icon: 'archive',
      title: t(isArchived ? 'documents.actions.unarchive' : 'documents.actions.archive'),
      subtitle: isArchived ? undefined : t('documents.actions.archiveHint'),
      onPress: toggleArchived,
    },
    {
      icon: 'trash-2',
      tone: 'danger',
      title: t('documents.delete.action'),
      onPress: () => setOpenModal('delete'),
    },
  ].filter(Boolean);

  function openDateForm(route) {
    closeModal();
    router.navigate(route);
  }

  return (
    <>
      <RoundButton
        icon="more-horizontal"
        label={t('documents.actions.title')}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <ActionSheet title={t('documents.actions.title')} actions={actions} onClose={closeModal} />
      )}
      {openModal === 'addDate' && (
        <Sheet title={t('documents.actions.addDate')} onClose={closeModal}>
          <NoticeDateOptions documentRecord={documentRecord} onSelect={openDateForm} />
        </Sheet>
      )}
      {openModal === 'delete' && (
        <ConfirmDialog
          title={t('documents.delete.question')}
          message={t('common.cannotUndo')}
          confirmTitle={t('common.delete')}
          onConfirm={deleteRecord}
          onClose={closeModal}
        />
      )}
    </>
  );
}
