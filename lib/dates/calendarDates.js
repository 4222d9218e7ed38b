// A date is a `YYYY-MM-DD` string, a time is `HH:mm`, and a date-time is `YYYY-MM-DDTHH:mm`. None
// has a time zone, and each sorts chronologically as text.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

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

/** Returns an instant at `time` on a fixed date that has no daylight-saving change. */
export function toReferenceInstant(time) {
  return parseISO(joinDateTime('2025-01-10', time));
}

export function addCalendarDays(date, dayCount) {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
