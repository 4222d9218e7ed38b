import { removeRecordIfExists } from './changeSet.js';

/** Deletes the scan or note draft `reference`, if there is one. */
export function deleteDraft(state, reference) {
  return removeRecordIfExists(state, 'drafts', reference);
}
