import { putRecord, removeRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';

/** Creates or updates the note `id`. */
export function saveNote(state, { id, caseId, values }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  const baseRecord = selectRecord(state, 'notes', { id, caseId }) ?? { id, caseId, isSample };
  return [putRecord('notes', { ...baseRecord, ...values })];
}

export function deleteNote(state, reference) {
  return [removeRecord('notes', reference)];
}
