// This text shows on a locked device, so it holds a type and a time and nothing the user typed.
import { countDaysBetween, splitDateTime } from '../dates/calendarDates.js';
import { formatClockTime } from '../dates/dateText.js';

function formatRelativeDay(dayCount, t) {
  if (dayCount === 0) {
    return t('reminders.notification.today');
  }
  const key = dayCount > 0 ? 'reminders.notification.inDays' : 'reminders.notification.daysAgo';
  return t(key, { count: Math.abs(dayCount) });
}

/** Returns the `{ title, body }` of a notification event. */
export function formatNotificationText({ dateTime, type, due }, t) {
  const { date, time } = splitDateTime(dateTime);
  const when = due ? formatRelativeDay(countDaysBetween(date, due.date), t) : formatClockTime(time);
  // A start time stays true when Android delivers late, unlike "in 2 hours".
  const body = due?.time
    ? t('reminders.notification.timedBody', { time: formatClockTime(due.time) })
    : t('reminders.notification.body');
  return { title: t(`reminders.notification.titles.${type}`, { when }), body };
}
