import { selectOwnerName } from '../../lib/documents/documentLists.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the title of the case of `record`, the name of its profile, or undefined. */
export function useOwnerName(record) {
  return useRecordsSelector((state) => selectOwnerName(state, record));
}
