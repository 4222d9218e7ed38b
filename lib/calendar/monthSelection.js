import { addCalendarMonths, getStartOfMonth } from '../dates/calendarDates.js';

/** Returns the first day of the month `monthCount` after `selectedDate`, or `today` in its month. */
export function moveSelectionByMonths(selectedDate, monthCount, today) {
  const startDate = addCalendarMonths(getStartOfMonth(selectedDate), monthCount);
  return startDate === getStartOfMonth(today) ? today : startDate;
}
