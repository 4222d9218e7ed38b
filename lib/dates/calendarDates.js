// A date is a `YYYY-MM-DD` string, a time is `HH:mm`, and a date-time is `YYYY-MM-DDTHH:mm`. None
// has a time zone, and each sorts chronologically as text.
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const MIN_PICKER_DATE = '1900-01-01';
export const MAX_PICKER_DATE = '2100-12-31';

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the date-time of `instant` in the device's time zone. */
export function toLocalDateTime(instant) {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

export function joinDateTime(date, time) {
  return `${date}T${time}`;
}

export function splitDateTime(dateTime) {
  const [date, time] = dateTime.split('T');
  return { date, time };
}

/** Returns the date-time of the last minute of `date`. */
export function getEndOfDay(date) {
  return joinDateTime(date, '23:59');
}

export function getStartOfMonth(date) {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addCalendarDays(date, dayCount) {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addCalendarMonths(date, monthCount) {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

export function addElapsedMinutes(dateTime, minuteCount) {
  return toLocalDateTime(addMinutes(parseISO(dateTime), minuteCount));
}

/** Counts the month boundaries between two dates, whatever their days. */
export function countMonthsBetween(startDate, endDate) {
  return differenceInCalendarMonths(parseISO(endDate), parseISO(startDate));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
