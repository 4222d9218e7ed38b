import { selectOwnerName } from '../../lib/documents/documentLists.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the title of the document's case, the name of its profile, or undefined. */
export function useOwnerName(documentRecord) {
  return useRecordsSelector((state) => selectOwnerName(state, documentRecord));
}
