import { useTranslation } from 'react-i18next';
import { useDocumentImport } from '../../hooks/documents/useDocumentImport.js';
import { ActionSheet } from '../ui/ActionSheet.js';

export function AddDocumentSheet({ caseId = null, profileId = null, onClose }) {
  const { t } = useTranslation();
  const { importPhotos, importFile } = useDocumentImport({ caseId, profileId });
  const actions = [
    { icon: 'image', title: t('documents.sources.photos'), onPress: importPhotos },
    { icon: 'file', title: t('documents.sources.file'), onPress: importFile },
  ];
  return <ActionSheet title={t('documents.add')} actions={actions} onClose={onClose} />;
}
