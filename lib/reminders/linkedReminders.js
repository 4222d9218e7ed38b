// A dated record is a milestone, a checklist item or a document. Operations write one only through
// this module, so that its linked reminder changes in the same change set.
import { joinDateTime } from '../dates/calendarDates.js';
import { removeRecord, replaceRecord } from '../storage/changeSet.js';
import { selectRecords } from '../storage/selectors.js';
import { DEFAULT_NOTIFICATION_TIME, findSameDayNotificationTime } from './notificationTimes.js';

export const COLLECTION_BY_TYPE = {
  milestone: 'milestones',
  checklistItem: 'checklistItems',
  document: 'documents',
};

/** Returns `{ title, date, time, done }` for a dated record of any `type`. */
export function getDatedFields(type, record) {
  switch (type) {
    case 'milestone':
      return {
        title: record.name,
        date: record.date,
        time: record.startTime,
        done: record.state === 'done',
      };
    case 'checklistItem':
      return { title: record.text, date: record.dueDate, time: null, done: record.done };
    case 'document':
      return { title: record.name, date: record.expiryDate, time: null, done: record.isArchived };
    default:
      throw new Error(`Unknown dated record type=${type}`);
  }
}

/** Returns the reminder linked to the dated record `{ id, caseId }`, or undefined. */
export function selectLinkedReminder(state, { id, caseId }) {
  const reminders = selectRecords(state, 'reminders', caseId);
  return reminders.find((reminder) => reminder.linkedRecord?.id === id);
}

/**
 * Returns the changes that store `record` and synchronize its linked reminder.
 * `previousRecord` is undefined for a new record. `notificationOffsetDays` is an array to set the
 * reminder, null to remove it, or undefined to keep it as it is.
 */
export function putDatedRecord(state, input, { createId, currentDateTime }) {
  const { type, previousRecord, record } = input;
  const previousReminder = previousRecord && selectLinkedReminder(state, previousRecord);
  const { notificationOffsetDays = previousReminder?.notificationOffsetDays } = input;
  const { title, date, time, done } = getDatedFields(type, record);
  const recordChanges = replaceRecord(COLLECTION_BY_TYPE[type], previousRecord, record);

  if (!date || !notificationOffsetDays) {
    const removals = previousReminder ? [removeRecord('reminders', previousReminder)] : [];
    return [...recordChanges, ...removals];
  }

  const previousFields = previousReminder && getDatedFields(type, previousRecord);
  const snoozedUntil =
    previousFields?.date === date && previousFields.time === time
      ? previousReminder.snoozedUntil
      : findSameDayNotificationTime({ date, time }, currentDateTime);
  const reminder = {
    id: previousReminder?.id ?? createId(),
    caseId: record.caseId,
    title,
    fireAt: joinDateTime(date, time ?? DEFAULT_NOTIFICATION_TIME),
    done,
    linkedRecord: { type, id: record.id },
    notificationOffsetDays,
    snoozedUntil,
    isSample: record.isSample,
  };
  return [...recordChanges, ...replaceRecord('reminders', previousReminder, reminder)];
}

/** Returns the changes that remove the dated record `reference` and its linked reminder. */
export function removeDatedRecord(state, type, reference) {
  const reminder = selectLinkedReminder(state, reference);
  const reminderRemovals = reminder ? [removeRecord('reminders', reminder)] : [];
  return [removeRecord(COLLECTION_BY_TYPE[type], reference), ...reminderRemovals];
}
