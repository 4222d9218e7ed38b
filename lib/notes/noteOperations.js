import { putRecord, removeRecord } from '../storage/changeSet.js';
import { deleteDraft } from '../storage/deleteDraft.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';

/** Creates or updates the note `id`, and deletes its draft. */
export function saveNote(state, { id, caseId, values }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  const baseRecord = selectRecord(state, 'notes', { id, caseId }) ?? { id, caseId, isSample };
  return [putRecord('notes', { ...baseRecord, ...values }), ...deleteDraft(state, baseRecord)];
}

/** Sets `isPinned` on the note's draft too, since saving that draft would otherwise revert it. */
export function setNotePinned(state, { id, caseId, isPinned }) {
  const note = requireRecord(state, 'notes', { id, caseId });
  const draft = selectRecord(state, 'drafts', note);
  const draftChanges = draft === undefined ? [] : [putRecord('drafts', { ...draft, isPinned })];
  return [putRecord('notes', { ...note, isPinned }), ...draftChanges];
}

export function deleteNote(state, reference) {
  return [removeRecord('notes', reference), ...deleteDraft(state, reference)];
}
