import { clearMissingDocumentLink } from '../documents/clearMissingDocumentLink.js';
import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, requireRecord, selectRecord, selectRecords } from '../storage/selectors.js';
import { sortChecklistItems } from './checklistLists.js';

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

/** Changes the fields in `values`. See `putDatedRecord` for `values.notificationOffsetDays`. */
export function updateChecklistItem(state, { id, caseId, values }, context) {
  const { notificationOffsetDays, ...fields } = values;
  const previousRecord = requireRecord(state, 'checklistItems', { id, caseId });
  const record = { ...previousRecord, ...clearMissingDocumentLink(state, fields) };
  return putDatedRecord(
    state,
    { type: 'checklistItem', previousRecord, record, notificationOffsetDays },
    context,
  );
}

export function toggleChecklistItem(state, { id, caseId }, context) {
  const { done } = requireRecord(state, 'checklistItems', { id, caseId });
  return updateChecklistItem(state, { id, caseId, values: { done: !done } }, context);
}

/**
 * Links an item to a document that the same change set adds, and completes the item. A deleted item
 * is left deleted.
 */
export function completeItemWithDocument(state, { id, caseId, documentId }, context) {
  const previousRecord = selectRecord(state, 'checklistItems', { id, caseId });
  if (previousRecord === undefined) {
    return [];
  }
  const record = { ...previousRecord, documentId, done: true };
  return putDatedRecord(state, { type: 'checklistItem', previousRecord, record }, context);
}

/** Returns an `order` between two adjacent items, or null if no such number exists. */
function findOrderBetween(previousItem, nextItem) {
  if (previousItem === undefined) {
    return nextItem.order - 1;
  }
  if (nextItem === undefined) {
    return previousItem.order + 1;
  }
  const midpoint = (previousItem.order + nextItem.order) / 2;
  return previousItem.order < midpoint && midpoint < nextItem.order ? midpoint : null;
}

/**
 * Moves the item `id` to the index of another item, `targetId`. It writes one record, unless the
 * new neighbors have no `order` between them; the checklist is then renumbered.
 */
export function moveChecklistItem(state, { id, caseId, targetId }) {
  const movedItem = requireRecord(state, 'checklistItems', { id, caseId });
  const targetItem = requireRecord(state, 'checklistItems', { id: targetId, caseId });
  const items = sortChecklistItems(selectRecords(state, 'checklistItems', caseId));
  const targetIndex = items.indexOf(targetItem);
  const otherItems = items.filter((item) => item !== movedItem);

  const order = findOrderBetween(otherItems[targetIndex - 1], otherItems[targetIndex]);
  if (order !== null) {
    return [putRecord('checklistItems', { ...movedItem, order })];
  }
  return otherItems
    .toSpliced(targetIndex, 0, movedItem)
    .map((item, index) => putRecord('checklistItems', { ...item, order: index }));
}

export function deleteChecklistItems(state, references) {
  return references.flatMap((reference) => removeDatedRecord(state, 'checklistItem', reference));
}
