import isEqual from 'lodash/isEqual.js';
import { putRecord } from '../storage/changeSet.js';
import { deleteDraft } from '../storage/deleteDraft.js';
import { selectRecord, selectRecords } from '../storage/selectors.js';
import { getNoteValues } from './noteSchema.js';

/** Returns the draft of `note` or, without one, of a new note in the case `caseId`; or undefined. */
export function selectNoteDraft(state, caseId, note) {
  return selectRecords(state, 'drafts', caseId).find((draft) =>
    note === undefined ? draft.isNewNote : draft.id === note.id,
  );
}

/**
 * Stores the unsaved `values` of a form that opened on `baseNote`, which is undefined for a new note.
 * It does nothing once that note was saved or deleted, so a late call cannot restore a draft.
 */
export function saveNoteDraft(state, { id, caseId, baseNote, values }) {
  const caseRecord = selectRecord(state, 'cases', { id: caseId });
  if (caseRecord === undefined || selectRecord(state, 'notes', { id, caseId }) !== baseNote) {
    return [];
  }
  const isNewNote = baseNote === undefined;
  const isEmpty = isNewNote ? values.text.trim() === '' : isEqual(values, getNoteValues(baseNote));
  if (isEmpty) {
    return deleteDraft(state, { id, caseId });
  }
  const { isSample } = caseRecord;
  return [putRecord('drafts', { ...values, id, caseId, draftType: 'note', isNewNote, isSample })];
}
