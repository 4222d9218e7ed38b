import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { PreviewSection } from '../navigation/PreviewSection.js';
import { AddDocumentButton } from './AddDocumentButton.js';
import { DocumentGrid } from './DocumentGrid.js';

export function ProfileDocumentsSection({ profileId }) {
  const { t } = useTranslation();
  const documents = useRecords('documents').filter((record) => record.profileId === profileId);

  return (
    <PreviewSection
      title={t('documents.title')}
      count={documents.length}
      emptyIcon="file-text"
      emptyMessage={t('documents.empty.profileMessage')}
      listRoute={`/documents?profileId=${profileId}`}
      addButton={<AddDocumentButton profileId={profileId} />}
    >
      <DocumentGrid documents={documents} rowCount={3} />
    </PreviewSection>
  );
}
