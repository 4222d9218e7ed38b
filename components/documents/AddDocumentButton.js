import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDocumentImport } from '../../hooks/documents/useDocumentImport.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { RoundButton } from '../ui/RoundButton.js';

export function AddDocumentButton({ caseId = null, profileId = null, variant }) {
  const { t } = useTranslation();
  const { isImporting, importPhotos, importFile } = useDocumentImport({ caseId, profileId });
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    { icon: 'image', title: t('documents.sources.photos'), onPress: importPhotos },
    { icon: 'file', title: t('documents.sources.file'), onPress: importFile },
  ];

  if (isImporting) {
    return <ActivityIndicator size="large" aria-label={t('documents.importing')} />;
  }
  return (
    <>
      <RoundButton
        variant={variant}
        icon="plus"
        label={t('documents.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('documents.add')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
