import { minutesInHour } from 'date-fns/constants';
import {
  addCalendarDays,
  addElapsedMinutes,
  joinDateTime,
  splitDateTime,
} from '../dates/calendarDates.js';
import { DEFAULT_NOTIFICATION_TIME } from './notificationTimes.js';

/** Returns the suggested `fireAt` of a new reminder on `date`, or on the next day if it is null. */
export function getDefaultFireAt(date, currentDateTime) {
  const today = splitDateTime(currentDateTime).date;
  const fireAt = joinDateTime(date ?? addCalendarDays(today, 1), DEFAULT_NOTIFICATION_TIME);
  const hasPassedToday = date === today && fireAt <= currentDateTime;
  return hasPassedToday ? addElapsedMinutes(currentDateTime, minutesInHour) : fireAt;
}
