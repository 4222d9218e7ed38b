import { saveMilestone } from '../milestones/milestoneOperations.js';
import { putDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecords } from '../storage/selectors.js';

function setRecordDone(state, { collection, record, isDone }, context) {
  const updateDatedRecord = (type, fields) =>
    putDatedRecord(
      state,
      { type, previousRecord: record, record: { ...record, ...fields } },
      context,
    );

  switch (collection) {
    case 'milestones': {
      const values = { state: isDone ? 'done' : 'planned' };
      return saveMilestone(state, { id: record.id, caseId: record.caseId, values }, context);
    }
    case 'checklistItems':
      return updateDatedRecord('checklistItem', { done: isDone });
    case 'documents':
      return updateDatedRecord('document', { isArchived: isDone });
    case 'reminders':
      return [putRecord('reminders', { ...record, done: isDone, snoozedUntil: null })];
    default:
      throw new Error(`No agenda entries in collection=${collection}`);
  }
}

/** Completes the record of `entry`, or one occurrence of a repeating reminder. */
export function completeEntry(state, entry, context) {
  const { collection, occurrence } = entry;
  const record = requireRecord(state, collection, entry);
  if (collection === 'reminders' && record.repeat !== 'none') {
    return [putRecord(collection, { ...record, completedThrough: occurrence, snoozedUntil: null })];
  }
  return setRecordDone(state, { collection, record, isDone: true }, context);
}

/** Reopens the record of `entry`. Given the input of `completeEntry`, it undoes that operation. */
export function reopenEntry(state, entry, context) {
  const { collection } = entry;
  const record = requireRecord(state, collection, entry);
  if (collection === 'reminders') {
    const { completedThrough, snoozedUntil } = entry.reminder;
    return [putRecord(collection, { ...record, done: false, completedThrough, snoozedUntil })];
  }
  return setRecordDone(state, { collection, record, isDone: false }, context);
}

/**
 * Returns, by collection, what `completeCaseRecords` completes in the case `caseId`. Documents are
 * left out, since a document still expires after its case is closed.
 */
export function listOpenCaseRecords(state, caseId) {
  const filterRecords = (collection, isOpen) =>
    selectRecords(state, collection, caseId).filter(isOpen);
  return {
    milestones: filterRecords('milestones', (record) => record.state === 'planned' && record.date),
    checklistItems: filterRecords('checklistItems', (record) => !record.done),
    reminders: filterRecords('reminders', (record) => !record.done && !record.linkedRecord),
  };
}

/** Completes the open records of the case `caseId`, which ends its repeating reminders too. */
export function completeCaseRecords(state, { caseId }, context) {
  return Object.entries(listOpenCaseRecords(state, caseId)).flatMap(([collection, records]) =>
    records.flatMap((record) =>
      setRecordDone(state, { collection, record, isDone: true }, context),
    ),
  );
}
