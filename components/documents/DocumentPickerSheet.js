import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerState } from '../../hooks/documents/useOwnerState.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { filterDocuments, sortByRelevance } from '../../lib/documents/documentLists.js';
import { Button } from '../ui/Button.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { SearchInput } from '../ui/SearchInput.js';
import { Sheet } from '../ui/Sheet.js';
import { DocumentRow } from './DocumentRow.js';

const ROW_BATCH_SIZE = 20;
const MIN_SEARCHABLE_COUNT = 6;

/** Chooses a document for a record of the case `caseId`. `extraActions` hold `ListRow` props. */
export function DocumentPickerSheet({ title, caseId, extraActions, onSelect, onClose }) {
  const { t } = useTranslation();
  const ownerState = useOwnerState();
  const documents = sortByRelevance(ownerState, useAllRecords('documents'), caseId);
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const matches = filterDocuments(ownerState, documents, { query });
  const emptyMessage = t(query ? 'documents.noMatches.title' : 'documents.empty.title');

  function closeAndRun(callback) {
    onClose();
    callback();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {documents.length >= MIN_SEARCHABLE_COUNT && (
        <SearchInput label={t('documents.search')} value={query} onChangeText={setQuery} />
      )}
      {extraActions.length > 0 && (
        <ListGroup>
          {extraActions.map((action) => (
            <ListRow key={action.title} {...action} onPress={() => closeAndRun(action.onPress)} />
          ))}
        </ListGroup>
      )}
      {matches.length === 0 ? (
        <EmptyRow icon="file-text" message={emptyMessage} />
      ) : (
        <ListGroup>
          {matches.slice(0, rowCount).map((documentRecord) => (
            <DocumentRow
              key={documentRecord.id}
              documentRecord={documentRecord}
              onPress={() => closeAndRun(() => onSelect(documentRecord.id))}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > rowCount && (
        <Button
          variant="secondary"
          title={t('documents.link.showMore')}
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
    </Sheet>
  );
}
