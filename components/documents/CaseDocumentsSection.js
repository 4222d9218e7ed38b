import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { PreviewSection } from '../navigation/PreviewSection.js';
import { AddDocumentButton } from './AddDocumentButton.js';
import { DocumentGrid } from './DocumentGrid.js';

export function CaseDocumentsSection({ caseId }) {
  const { t } = useTranslation();
  const documents = useRecords('documents', caseId);

  return (
    <PreviewSection
      title={t('documents.title')}
      count={documents.length}
      emptyIcon="file-text"
      emptyMessage={t('documents.empty.caseMessage')}
      listRoute={`/cases/${caseId}/documents`}
      addButton={<AddDocumentButton caseId={caseId} />}
    >
      <DocumentGrid documents={documents} rowCount={1} />
    </PreviewSection>
  );
}
