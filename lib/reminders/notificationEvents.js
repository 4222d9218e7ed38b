// A notification event is `{ key, dateTime, reminder, type, due }`: one moment at which a reminder
// notifies. `key` covers everything that the notification's text depends on, and sorts by time.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { splitDateTime } from '../dates/calendarDates.js';
import { listRecords, selectRecord } from '../storage/selectors.js';
import { listLinkedNotificationTimes } from './notificationTimes.js';
import { getFirstOpenOccurrence, listOccurrences } from './recurrence.js';

/** Only an active reminder has notifications. */
export function isActiveReminder(reminder) {
  return !reminder.done && !reminder.isSample;
}

function getEventFields(state, reminder) {
  const { linkedRecord, caseId, fireAt } = reminder;
  const milestone =
    linkedRecord?.type === 'milestone'
      ? selectRecord(state, 'milestones', { id: linkedRecord.id, caseId })
      : undefined;
  return {
    reminder,
    type: milestone?.type ?? linkedRecord?.type ?? 'reminder',
    due: linkedRecord && { date: splitDateTime(fireAt).date, time: milestone?.startTime ?? null },
  };
}

/** A snooze replaces only the first open occurrence, so one of the next two always remains. */
function listStandaloneTimes(reminder, afterDateTime) {
  const occurrences = listOccurrences(reminder, {
    afterDateTime: max([afterDateTime, reminder.completedThrough]),
    maxCount: reminder.snoozedUntil ? 2 : 1,
  });
  const snoozedOccurrence = reminder.snoozedUntil && getFirstOpenOccurrence(reminder);
  return occurrences.filter((occurrence) => occurrence !== snoozedOccurrence);
}

function findNextEvent({ reminder, type, due }, afterDateTime) {
  const regularTimes = due
    ? listLinkedNotificationTimes(due, reminder.notificationOffsetDays)
    : listStandaloneTimes(reminder, afterDateTime);
  const snoozeTimes = reminder.snoozedUntil ? [reminder.snoozedUntil] : [];
  const dateTime = min([...regularTimes, ...snoozeTimes].filter((time) => time > afterDateTime));
  if (dateTime === undefined) {
    return undefined;
  }
  const key = [dateTime, reminder.id, type, due?.date, due?.time].filter(Boolean).join('_');
  return { key, dateTime, reminder, type, due };
}

/** Yields the events later than `afterDateTime`, soonest first. A repeat makes it infinite. */
export function* generateNotificationEvents(state, afterDateTime) {
  const firstEvents = listRecords(state.reminders)
    .filter(isActiveReminder)
    .map((reminder) => findNextEvent(getEventFields(state, reminder), afterDateTime));
  const queue = sortBy(firstEvents.filter(Boolean), 'key');

  while (queue.length > 0) {
    const event = queue.shift();
    yield event;
    const nextEvent = findNextEvent(event, event.dateTime);
    if (nextEvent) {
      queue.splice(sortedIndexBy(queue, nextEvent, 'key'), 0, nextEvent);
    }
  }
}
