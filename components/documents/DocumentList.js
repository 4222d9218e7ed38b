import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGridColumnCount } from '../../hooks/documents/useGridColumnCount.js';
import { useOwnerState } from '../../hooks/documents/useOwnerState.js';
import { SPACE } from '../../lib/design/metrics.js';
import { filterDocuments, sortDocuments } from '../../lib/documents/documentLists.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { RoundButton } from '../ui/RoundButton.js';
import { StackHeader } from '../ui/StackHeader.js';
import { AddDocumentSheet } from './AddDocumentSheet.js';
import { DocumentFilters } from './DocumentFilters.js';
import { DocumentTile } from './DocumentTile.js';
import { UnfinishedScanBanner } from './UnfinishedScanBanner.js';

const NO_FILTERS = { query: '', profileId: null, caseId: null, type: null };
const INITIAL_ROW_COUNT = 5;

function NoDocumentsView({ message, onAdd }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon="file-text" title={t('documents.empty.title')} message={message}>
      <Button icon="camera" title={t('documents.empty.action')} onPress={onAdd} />
    </EmptyView>
  );
}

function NoMatchesView({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="search"
      title={t('documents.noMatches.title')}
      message={t('documents.noMatches.message')}
    >
      <Button variant="secondary" title={t('documents.noMatches.action')} onPress={onClear} />
    </EmptyView>
  );
}

/** A searchable grid of `documents`: those of `caseRecord`, or of every owner when it is omitted. */
export function DocumentList({ documents, caseRecord, initialProfileId = null }) {
  const { t } = useTranslation();
  const ownerState = useOwnerState();
  const columnCount = useGridColumnCount();
  const [filters, setFilters] = useState({ ...NO_FILTERS, profileId: initialProfileId });
  const [isAdding, setIsAdding] = useState(false);
  const spansOwners = caseRecord === undefined;
  const hasDocuments = documents.length > 0;
  const emptyMessage = t(
    spansOwners ? 'documents.empty.allMessage' : 'documents.empty.caseMessage',
  );
  const openAddSheet = () => setIsAdding(true);

  return (
    <>
      <ListScreen
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        header={
          <StackHeader title={t('documents.title')} subtitle={caseRecord?.title}>
            <RoundButton
              variant="primary"
              icon="plus"
              label={t('documents.add')}
              onPress={openAddSheet}
            />
          </StackHeader>
        }
        data={filterDocuments(ownerState, sortDocuments(documents), filters)}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <DocumentTile documentRecord={item} columnCount={columnCount} showsOwner={spansOwners} />
        )}
        ListHeaderComponent={
          <Column>
            <UnfinishedScanBanner />
            {hasDocuments && (
              <DocumentFilters
                filters={filters}
                hasOwnerFilters={spansOwners}
                onChange={setFilters}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          hasDocuments ? (
            <NoMatchesView onClear={() => setFilters(NO_FILTERS)} />
          ) : (
            <NoDocumentsView message={emptyMessage} onAdd={openAddSheet} />
          )
        }
      />
      {isAdding && (
        <AddDocumentSheet
          caseId={caseRecord?.id ?? filters.caseId}
          profileId={filters.caseId ? null : filters.profileId}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACE.xs } });
