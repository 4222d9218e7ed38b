import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, joinDateTime, splitDateTime, toLocalDateTime } from './calendarDates.js';

// This date has no daylight-saving change, so every time exists on it.
const REFERENCE_DATE = '2025-01-10';

/** Formats a date or a UTC timestamp as "Mar 4, 2027". */
export function formatCalendarDate(date) {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** Formats a date as "Thursday, March 4". */
export function formatWeekdayDate(date) {
  return format(parseISO(date), 'EEEE, MMMM d');
}

/** Formats a date as "March 2027". */
export function formatMonth(date) {
  return format(parseISO(date), 'MMMM yyyy');
}

/** Formats a time as "9:05 AM". */
export function formatClockTime(time) {
  return format(parseISO(joinDateTime(REFERENCE_DATE, time)), 'h:mm a');
}

/** Formats `date` as "Mar 4, 2027", followed by ", 9:05 AM" unless `time` is null. */
export function formatDateAndTime(date, time) {
  return time ? `${formatCalendarDate(date)}, ${formatClockTime(time)}` : formatCalendarDate(date);
}

/** Formats a date-time as "Mar 4, 2027, 9:05 AM". */
export function formatLocalDateTime(dateTime) {
  const { date, time } = splitDateTime(dateTime);
  return formatDateAndTime(date, time);
}

/** Formats the distance from `today` to `date` as "Today", "In 3 days" or "Yesterday". */
export function formatCountdown(date, today, t) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t('dates.today');
  }
  return t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
}

/** Formats a UTC timestamp in the device's time zone, like `formatLocalDateTime`. */
export function formatTimestamp(timestamp) {
  return formatLocalDateTime(toLocalDateTime(parseISO(timestamp)));
}
