import { selectNoteDraft } from '../../lib/notes/noteDrafts.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the draft of `note` or, without one, of a new note in the case `caseId`; or undefined. */
export function useNoteDraft(caseId, note) {
  return useRecordsSelector((state) => selectNoteDraft(state, caseId, note));
}
