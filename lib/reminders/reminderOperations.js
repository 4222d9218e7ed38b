import { putRecord, removeRecord, replaceRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';

const OPEN_FIELDS = { done: false, completedThrough: null, snoozedUntil: null };

function isSampleCase(state, caseId) {
  return Boolean(caseId) && requireRecord(state, 'cases', { id: caseId }).isSample;
}

/**
 * Creates or updates a standalone reminder. `values.caseId` moves it from the case `caseId`, and a
 * new `fireAt` or `repeat` reopens it.
 */
export function saveReminder(state, { id, caseId, values }) {
  const previousRecord = selectRecord(state, 'reminders', { id, caseId });
  const record = { id, caseId, ...previousRecord, ...values };
  const isNew = previousRecord === undefined;
  const hasNewCase = isNew || record.caseId !== previousRecord.caseId;
  const hasNewSchedule =
    isNew || record.fireAt !== previousRecord.fireAt || record.repeat !== previousRecord.repeat;

  return replaceRecord('reminders', previousRecord, {
    ...record,
    ...(hasNewSchedule && OPEN_FIELDS),
    isSample: hasNewCase ? isSampleCase(state, record.caseId) : record.isSample,
  });
}

export function snoozeReminder(state, { id, caseId, snoozedUntil }) {
  const reminder = requireRecord(state, 'reminders', { id, caseId });
  return [putRecord('reminders', { ...reminder, snoozedUntil })];
}

export function deleteReminder(state, reference) {
  return [removeRecord('reminders', reference)];
}
