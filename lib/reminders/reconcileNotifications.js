import { parseISO } from 'date-fns/parseISO';
import { toLocalDateTime } from '../dates/calendarDates.js';
import { listRecords } from '../storage/selectors.js';
import { listOpenReminders } from './reminderLists.js';

// iOS holds 64 pending notifications and drops the excess.
const MAX_NOTIFICATION_COUNT = 60;

function listExpectedNotifications(state, currentDateTime, t) {
  return listOpenReminders(listRecords(state.reminders))
    .filter((reminder) => !reminder.isSample && reminder.fireAt > currentDateTime)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((reminder) => {
      const instant = parseISO(reminder.fireAt);
      // The text shows on a locked device, so it holds nothing that the user typed.
      return {
        id: `${reminder.id}:${instant.getTime()}`,
        instant,
        title: t('reminders.notification.title'),
        body: t('reminders.notification.body'),
        data: { reminderId: reminder.id },
      };
    });
}

/** Schedules and cancels notifications until the device's schedule matches `state`. */
export async function reconcileNotifications(state, { notifications, clock }, t) {
  const currentDateTime = toLocalDateTime(clock.getCurrentInstant());
  const isGranted = (await notifications.getPermission()) === 'granted';
  const expectedNotifications = isGranted
    ? listExpectedNotifications(state, currentDateTime, t)
    : [];
  const expectedIds = new Set(expectedNotifications.map((notification) => notification.id));
  const scheduledIds = new Set(await notifications.listScheduledIds());

  for (const id of scheduledIds) {
    if (!expectedIds.has(id)) {
      await notifications.cancelNotification(id);
    }
  }
  for (const notification of expectedNotifications) {
    if (!scheduledIds.has(notification.id)) {
      await notifications.scheduleNotification(notification);
    }
  }
}
