// `due` is the `{ date, time }` of a dated record. Only an appointment or interview has a `time`.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import min from 'lodash/min.js';
import {
  addCalendarDays,
  addElapsedMinutes,
  getEndOfDay,
  joinDateTime,
} from '../dates/calendarDates.js';

export const DEFAULT_NOTIFICATION_TIME = '09:00';

const OFFSET_DAY_OPTIONS = [180, 90, 30, 14, 7, 3, 1];
const APPOINTMENT_LEAD_MINUTES = 120;
const MAX_SAME_DAY_DELAY_MINUTES = 60;

function getOffsetTime(date, offsetDays) {
  return joinDateTime(addCalendarDays(date, -offsetDays), DEFAULT_NOTIFICATION_TIME);
}

function getDueDayTime({ date, time }) {
  return time
    ? addElapsedMinutes(joinDateTime(date, time), -APPOINTMENT_LEAD_MINUTES)
    : joinDateTime(date, DEFAULT_NOTIFICATION_TIME);
}

/** Returns the date-times, past ones included, at which a linked reminder notifies. */
export function listLinkedNotificationTimes(due, notificationOffsetDays) {
  const offsetTimes = notificationOffsetDays.map((offset) => getOffsetTime(due.date, offset));
  return [...offsetTimes, getDueDayTime(due)];
}

/**
 * A date entered on its own day can miss every regular notification. Returns a replacement time,
 * halfway to `due` and within an hour, or null when a regular one remains or `due` has passed.
 */
export function findSameDayNotificationTime(due, currentDateTime) {
  const dueDateTime = due.time ? joinDateTime(due.date, due.time) : getEndOfDay(due.date);
  const needsReplacement = getDueDayTime(due) <= currentDateTime && currentDateTime < dueDateTime;
  if (!needsReplacement) {
    return null;
  }
  const remainingMinutes = differenceInMinutes(parseISO(dueDateTime), parseISO(currentDateTime));
  const delayMinutes = Math.min(Math.ceil(remainingMinutes / 2), MAX_SAME_DAY_DELAY_MINUTES);
  return addElapsedMinutes(currentDateTime, delayMinutes);
}

/** Returns the first of `listLinkedNotificationTimes` after `currentDateTime`, or undefined. */
export function findNextNotificationTime(due, notificationOffsetDays, currentDateTime) {
  const futureTimes = listLinkedNotificationTimes(due, notificationOffsetDays).filter(
    (dateTime) => dateTime > currentDateTime,
  );
  return min(futureTimes);
}

/** Returns the offsets, in days before `date`, that have not passed at `currentDateTime`. */
export function listAvailableOffsetDays(date, currentDateTime) {
  return OFFSET_DAY_OPTIONS.filter((offset) => getOffsetTime(date, offset) > currentDateTime);
}
