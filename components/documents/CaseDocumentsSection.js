import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { CaseSection } from '../cases/CaseSection.js';
import { AddDocumentButton } from './AddDocumentButton.js';
import { DocumentGrid } from './DocumentGrid.js';
import { GRID_COLUMN_COUNT } from './DocumentTile.js';

export function CaseDocumentsSection({ caseId }) {
  const { t } = useTranslation();
  const documents = useRecords('documents', caseId).toReversed();

  return (
    <CaseSection
      title={t('documents.title')}
      count={documents.length}
      emptyIcon="file-text"
      emptyMessage={t('documents.empty.message')}
      listRoute={`/cases/${caseId}/documents`}
      addButton={<AddDocumentButton caseId={caseId} />}
    >
      <DocumentGrid documents={documents.slice(0, GRID_COLUMN_COUNT)} />
    </CaseSection>
  );
}
