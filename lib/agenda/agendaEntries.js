// An agenda entry is a dated record together with its linked reminder, or a standalone reminder:
// - `collection`, `id` and `caseId` name the record.
// - `type` is a milestone type, `checklistItem`, `document` or `reminder`.
// - `reminder` is the linked or standalone reminder, or undefined.
// - `occurrence` is the date-time that completing a standalone reminder completes.
// - `snoozedUntil` is null unless it is in the future.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import { joinDateTime, splitDateTime } from '../dates/calendarDates.js';
import { COLLECTION_BY_TYPE, getDatedFields } from '../reminders/linkedReminders.js';
import { getCurrentOccurrence } from '../reminders/recurrence.js';
import { listRecords, selectRecord, selectRecords } from '../storage/selectors.js';

/** A step is never overdue: its date can be the opening of a filing window. */
export function isDateOverdue({ type, date, isDone }, today) {
  return !isDone && type !== 'step' && date !== null && date < today;
}

/** Sorts the date-times natively, since a comparator function is slow without a JIT. */
export function sortEntries(entries) {
  const entriesByDateTime = groupBy(entries, ({ date, time }) => joinDateTime(date, time ?? ''));
  return Object.keys(entriesByDateTime)
    .sort()
    .flatMap((dateTime) => entriesByDateTime[dateTime]);
}

function getActiveSnooze(reminder, currentDateTime) {
  const isSnoozed =
    reminder?.snoozedUntil && !reminder.done && reminder.snoozedUntil > currentDateTime;
  return isSnoozed ? reminder.snoozedUntil : null;
}

function getRecordFields(state, record) {
  const caseRecord = selectRecord(state, 'cases', { id: record.caseId });
  const profileId = caseRecord?.profileId ?? record.profileId ?? null;
  return {
    id: record.id,
    caseId: record.caseId,
    caseTitle: caseRecord?.title ?? null,
    profileId,
    profileName: selectRecord(state, 'profiles', { id: profileId })?.name ?? null,
    isSample: record.isSample,
  };
}

function createDatedEntry(state, { recordType, record, reminder }, currentDateTime) {
  const { title, date, time, done: isDone } = getDatedFields(recordType, record);
  const isMilestone = recordType === 'milestone';
  const type = isMilestone ? record.type : recordType;
  return {
    collection: COLLECTION_BY_TYPE[recordType],
    type,
    title,
    date,
    time,
    location: isMilestone ? record.location : null,
    documentId: isMilestone ? record.documentId : null,
    isDone,
    isOverdue: isDateOverdue({ type, date, isDone }, splitDateTime(currentDateTime).date),
    reminder,
    snoozedUntil: getActiveSnooze(reminder, currentDateTime),
    ...getRecordFields(state, record),
  };
}

/** A snooze moves a standalone reminder, whereas a dated record keeps its date. */
function createReminderEntry(state, reminder, currentDateTime) {
  const occurrence = getCurrentOccurrence(reminder, currentDateTime);
  const dueDateTime = max([occurrence, reminder.snoozedUntil]);
  return {
    collection: 'reminders',
    type: 'reminder',
    title: reminder.title,
    occurrence,
    isDone: reminder.done,
    isOverdue: !reminder.done && dueDateTime <= currentDateTime,
    reminder,
    snoozedUntil: getActiveSnooze(reminder, currentDateTime),
    ...splitDateTime(dueDateTime),
    ...getRecordFields(state, reminder),
  };
}

/**
 * Returns the entries of the case `caseId`, or of every record when it is omitted, in chronological
 * order. Done entries are included, and archived documents are not.
 */
export function listAgendaEntries(state, { currentDateTime, caseId }) {
  const listCollection = (collection) =>
    caseId ? selectRecords(state, collection, caseId) : listRecords(state[collection]);
  const reminders = listCollection('reminders');
  const reminderByRecordId = keyBy(
    reminders.filter((reminder) => reminder.linkedRecord !== null),
    (reminder) => reminder.linkedRecord.id,
  );

  const datedEntries = Object.entries(COLLECTION_BY_TYPE).flatMap(([recordType, collection]) =>
    listCollection(collection)
      .filter((record) => !record.isArchived && getDatedFields(recordType, record).date !== null)
      .map((record) => {
        const reminder = reminderByRecordId[record.id];
        return createDatedEntry(state, { recordType, record, reminder }, currentDateTime);
      }),
  );
  const reminderEntries = reminders
    .filter((reminder) => reminder.linkedRecord === null)
    .map((reminder) => createReminderEntry(state, reminder, currentDateTime));
  return sortEntries([...datedEntries, ...reminderEntries]);
}
