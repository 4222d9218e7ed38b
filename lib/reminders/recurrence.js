// Every occurrence is computed from the date of `fireAt` and keeps its time. A monthly reminder
// therefore returns to its day after a short month, and daylight saving moves nothing.
import times from 'lodash/times.js';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  joinDateTime,
  splitDateTime,
} from '../dates/calendarDates.js';

const DAYS_PER_WEEK = 7;

function getOccurrence({ fireAt, repeat }, index) {
  if (index === 0) {
    return fireAt;
  }
  const { date, time } = splitDateTime(fireAt);
  const occurrenceDate =
    repeat === 'weekly'
      ? addCalendarDays(date, index * DAYS_PER_WEEK)
      : addCalendarMonths(date, index);
  return joinDateTime(occurrenceDate, time);
}

/** Counts the occurrences of a repeating `schedule` at or before `dateTime`. */
function countOccurrencesThrough(schedule, dateTime) {
  if (dateTime < schedule.fireAt) {
    return 0;
  }
  const firstDate = splitDateTime(schedule.fireAt).date;
  const { date } = splitDateTime(dateTime);
  const index =
    schedule.repeat === 'weekly'
      ? Math.floor(countDaysBetween(firstDate, date) / DAYS_PER_WEEK)
      : countMonthsBetween(firstDate, date);
  return getOccurrence(schedule, index) <= dateTime ? index + 1 : index;
}

/** Returns up to `maxCount` local date-times of `{ fireAt, repeat }` later than `afterDateTime`. */
export function listOccurrences(schedule, { afterDateTime, maxCount }) {
  if (schedule.repeat === 'none') {
    return schedule.fireAt > afterDateTime && maxCount > 0 ? [schedule.fireAt] : [];
  }
  const firstIndex = countOccurrencesThrough(schedule, afterDateTime);
  return times(maxCount, (offset) => getOccurrence(schedule, firstIndex + offset));
}

/** Returns the earliest occurrence of `reminder` that is later than its `completedThrough`. */
export function getFirstOpenOccurrence(reminder) {
  if (reminder.repeat === 'none' || reminder.completedThrough === null) {
    return reminder.fireAt;
  }
  return getOccurrence(reminder, countOccurrencesThrough(reminder, reminder.completedThrough));
}

/** Returns the latest missed occurrence of `reminder`, or its next one if none was missed. */
export function getCurrentOccurrence(reminder, currentDateTime) {
  const firstOpenOccurrence = getFirstOpenOccurrence(reminder);
  if (reminder.repeat === 'none' || reminder.done || firstOpenOccurrence > currentDateTime) {
    return firstOpenOccurrence;
  }
  return getOccurrence(reminder, countOccurrencesThrough(reminder, currentDateTime) - 1);
}
