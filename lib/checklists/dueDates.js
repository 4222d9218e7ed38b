import { formatCalendarDate } from '../dates/dateText.js';

/** Returns `overdue`, `today` or `scheduled` for an item with a due date. A done item is never due. */
export function getDueStatus({ dueDate, done }, today) {
  if (done || dueDate > today) {
    return 'scheduled';
  }
  return dueDate === today ? 'today' : 'overdue';
}

/** Formats the due date of `item` as "Due Mar 4, 2027", "Due today" or "Was due Jan 2, 2027". */
export function formatDueDate(item, today, t) {
  return t(`checklists.due.${getDueStatus(item, today)}`, {
    date: formatCalendarDate(item.dueDate),
  });
}
