import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, requireRecord, selectRecords } from '../storage/selectors.js';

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

export function deleteChecklistItem(state, reference) {
  return removeDatedRecord(state, 'checklistItem', reference);
}
