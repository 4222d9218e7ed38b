import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, requireRecord, selectRecord, selectRecords } from '../storage/selectors.js';

/** Appends one item per element of `texts` to the checklist of the case `caseId`. */
export function addChecklistItems(state, { caseId, texts }, { createId }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  const firstOrder = getNextOrder(selectRecords(state, 'checklistItems', caseId));
  return texts.map((text, index) =>
    putRecord('checklistItems', {
      id: createId(),
      caseId,
      text,
      order: firstOrder + index,
      isSample,
    }),
  );
}

export function toggleChecklistItem(state, reference, context) {
  const previousRecord = requireRecord(state, 'checklistItems', reference);
  const record = { ...previousRecord, done: !previousRecord.done };
  return putDatedRecord(state, { type: 'checklistItem', previousRecord, record }, context);
}

/** Links a newly added document to an item and completes it. A deleted item is left deleted. */
export function completeItemWithDocument(state, { id, caseId, documentId }, context) {
  const previousRecord = selectRecord(state, 'checklistItems', { id, caseId });
  if (previousRecord === undefined) {
    return [];
  }
  const record = { ...previousRecord, documentId, done: true };
  return putDatedRecord(state, { type: 'checklistItem', previousRecord, record }, context);
}

export function deleteChecklistItem(state, reference) {
  return removeDatedRecord(state, 'checklistItem', reference);
}
