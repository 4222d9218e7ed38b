import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { AddDocumentButton } from './AddDocumentButton.js';
import { DocumentTile, GRID_COLUMN_COUNT } from './DocumentTile.js';

export function DocumentList({ caseRecord }) {
  const { t } = useTranslation();
  const documents = useRecords('documents', caseRecord.id).toReversed();

  return (
    <ListScreen
      header={
        <StackHeader title={t('documents.title')} subtitle={caseRecord.title}>
          <AddDocumentButton caseId={caseRecord.id} variant="primary" />
        </StackHeader>
      }
      data={documents}
      numColumns={GRID_COLUMN_COUNT}
      renderItem={({ item }) => <DocumentTile documentRecord={item} />}
      ListEmptyComponent={
        <EmptyView
          icon="file-text"
          title={t('documents.empty.title')}
          message={t('documents.empty.message')}
        />
      }
    />
  );
}
