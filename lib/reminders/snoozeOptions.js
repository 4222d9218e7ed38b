import { minutesInHour } from 'date-fns/constants';
import max from 'lodash/max.js';
import {
  addCalendarDays,
  addElapsedMinutes,
  joinDateTime,
  splitDateTime,
} from '../dates/calendarDates.js';
import { DEFAULT_NOTIFICATION_TIME } from './notificationTimes.js';

/**
 * Returns `{ name, dateTime }` for each snooze of the agenda `entry`. A standalone reminder that is
 * not due yet counts from its own time, so that a snooze never makes it earlier.
 */
export function listSnoozeOptions(entry, currentDateTime) {
  const startDateTime =
    entry.type === 'reminder'
      ? max([currentDateTime, joinDateTime(entry.date, entry.time)])
      : currentDateTime;
  const startDate = splitDateTime(startDateTime).date;
  const getDateTimeAfterDays = (dayCount) =>
    joinDateTime(addCalendarDays(startDate, dayCount), DEFAULT_NOTIFICATION_TIME);

  return [
    { name: 'oneHour', dateTime: addElapsedMinutes(startDateTime, minutesInHour) },
    { name: 'oneDay', dateTime: getDateTimeAfterDays(1) },
    { name: 'threeDays', dateTime: getDateTimeAfterDays(3) },
    { name: 'oneWeek', dateTime: getDateTimeAfterDays(7) },
  ];
}
