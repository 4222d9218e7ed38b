import { remainsSample } from '../sample/remainsSample.js';
import { putRecord, removeRecord, replaceRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';

const OPEN_FIELDS = { done: false, completedThrough: null, snoozedUntil: null };

/**
 * Creates or updates a standalone reminder. `values.caseId` moves it from the case `caseId`, and a
 * new `fireAt` or `repeat` reopens it.
 */
export function saveReminder(state, { id, caseId, values }) {
  const previousRecord = selectRecord(state, 'reminders', { id, caseId });
  const record = { id, caseId, ...previousRecord, ...values };
  const isNew = previousRecord === undefined;
  const hasNewSchedule =
    isNew || record.fireAt !== previousRecord.fireAt || record.repeat !== previousRecord.repeat;

  return replaceRecord('reminders', previousRecord, {
    ...record,
    ...(hasNewSchedule && OPEN_FIELDS),
    isSample: remainsSample(state, previousRecord, record),
  });
}

export function snoozeReminder(state, { id, caseId, snoozedUntil }) {
  const reminder = requireRecord(state, 'reminders', { id, caseId });
  return [putRecord('reminders', { ...reminder, snoozedUntil })];
}

export function deleteReminder(state, reference) {
  return [removeRecord('reminders', reference)];
}
