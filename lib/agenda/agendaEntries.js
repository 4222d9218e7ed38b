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
import { createIdentityCache } from '../storage/identityCache.js';
import { selectRecord, selectRecords } from '../storage/selectors.js';

const COLLECTION_BY_RECORD_TYPE = { ...COLLECTION_BY_TYPE, reminder: 'reminders' };

const getCachedEntries = createIdentityCache();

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

function listReminderEntries(state, caseId, currentDateTime) {
  return selectRecords(state, 'reminders', caseId)
    .filter((reminder) => reminder.linkedRecord === null)
    .map((reminder) => createReminderEntry(state, reminder, currentDateTime));
}

function listDatedEntries(state, { recordType, caseId }, currentDateTime) {
  const reminderByRecordId = keyBy(
    selectRecords(state, 'reminders', caseId).filter((reminder) => reminder.linkedRecord !== null),
    (reminder) => reminder.linkedRecord.id,
  );
  return selectRecords(state, COLLECTION_BY_TYPE[recordType], caseId)
    .filter((record) => !record.isArchived && getDatedFields(recordType, record).date !== null)
    .map((record) => {
      const reminder = reminderByRecordId[record.id];
      return createDatedEntry(state, { recordType, record, reminder }, currentDateTime);
    });
}

/** The result is cached, so that an edit rebuilds only the entries of its own case. */
function listPartitionEntries(state, { recordType, collection, caseId }, currentDateTime) {
  const dependencies = [
    selectRecords(state, 'cases', caseId),
    selectRecords(state, 'reminders', caseId),
    state.profiles,
    currentDateTime,
  ];
  return getCachedEntries(selectRecords(state, collection, caseId), dependencies, () =>
    recordType === 'reminder'
      ? listReminderEntries(state, caseId, currentDateTime)
      : listDatedEntries(state, { recordType, caseId }, currentDateTime),
  );
}

/**
 * Returns the entries of the case `caseId`, or of every record when it is omitted, in chronological
 * order. Done entries are included, and archived documents are not.
 */
export function listAgendaEntries(state, { currentDateTime, caseId }) {
  const entries = Object.entries(COLLECTION_BY_RECORD_TYPE).flatMap(([recordType, collection]) => {
    const partitionIds = caseId ? [caseId] : Object.keys(state[collection]);
    return partitionIds.flatMap((partitionId) =>
      listPartitionEntries(state, { recordType, collection, caseId: partitionId }, currentDateTime),
    );
  });
  return sortEntries(entries);
}
