// A dated record and its linked reminder are in different partitions, so either can be the older.
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { joinDateTime, splitDateTime } from '../dates/calendarDates.js';
import { isAppointmentType } from '../milestones/milestoneSchema.js';
import { COLLECTION_BY_TYPE, getDatedFields } from '../reminders/linkedReminders.js';
import { DEFAULT_NOTIFICATION_TIME } from '../reminders/notificationTimes.js';
import { putRecord, removeRecord } from '../storage/changeSet.js';
import { listRecords } from '../storage/selectors.js';

/** Only an appointment's reminder can be at another `time` than the default. */
function getTimeFields(milestone, time) {
  if (!milestone.startTime && time === DEFAULT_NOTIFICATION_TIME) {
    return {};
  }
  return {
    startTime: time,
    type: isAppointmentType(milestone.type) ? milestone.type : 'appointment',
  };
}

/** Returns the fields of a dated record that its linked `reminder` repeats. */
function getFieldsFromReminder({ linkedRecord, title, fireAt, done }, record) {
  const { date, time } = splitDateTime(fireAt);
  const fieldsByType = {
    milestone: {
      name: title,
      date,
      state: done ? 'done' : 'planned',
      ...getTimeFields(record, time),
    },
    checklistItem: { text: title, dueDate: date, done },
    document: { name: title, expiryDate: date, isArchived: done },
  };
  return fieldsByType[linkedRecord.type];
}

function repairReminder(reminder, record, snapshotIds) {
  // Without its record, the reminder is the only remaining copy of the date.
  if (record === undefined) {
    return [
      putRecord('reminders', { ...reminder, linkedRecord: null, notificationOffsetDays: [] }),
    ];
  }
  const { type } = reminder.linkedRecord;
  const isReminderNewer = snapshotIds.has(record.id) && !snapshotIds.has(reminder.id);
  const currentRecord = isReminderNewer
    ? { ...record, ...getFieldsFromReminder(reminder, record) }
    : record;
  const { title, date, time, done } = getDatedFields(type, currentRecord);
  if (date === null) {
    return [];
  }
  const fireAt = joinDateTime(date, time ?? DEFAULT_NOTIFICATION_TIME);
  const snoozedUntil = fireAt === reminder.fireAt ? reminder.snoozedUntil : null;
  return [
    putRecord(COLLECTION_BY_TYPE[type], currentRecord),
    putRecord('reminders', {
      ...reminder,
      caseId: record.caseId,
      title,
      fireAt,
      done,
      snoozedUntil,
    }),
  ];
}

/**
 * Returns the changes that make each linked reminder agree with its record, and leave a record at
 * most one. `snapshotIds` is the set of the ids of the records that come from the snapshot.
 */
export function repairLinkedReminders(state, { snapshotIds }) {
  const recordsByType = mapValues(COLLECTION_BY_TYPE, (collection) =>
    keyBy(listRecords(state[collection]), 'id'),
  );
  const linkedReminders = listRecords(state.reminders).filter(({ linkedRecord }) => linkedRecord);
  const remindersNewestFirst = sortBy(linkedReminders, ({ id }) => snapshotIds.has(id));

  return [
    ...linkedReminders.map((reminder) => removeRecord('reminders', reminder)),
    ...uniqBy(remindersNewestFirst, 'linkedRecord.id').flatMap((reminder) => {
      const { type, id } = reminder.linkedRecord;
      return repairReminder(reminder, recordsByType[type][id], snapshotIds);
    }),
  ];
}
