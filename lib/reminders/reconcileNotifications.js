import { toLocalDateTime } from '../dates/calendarDates.js';
import { getEventKey, planNotifications } from './notificationPlan.js';

export const TEST_NOTIFICATION_ID = 'test';

/** Returns the notifications that the device refused. One failure does not stop the others. */
async function scheduleNotifications({ notifications, logger }, pendingNotifications) {
  const failedNotifications = [];
  for (const notification of pendingNotifications) {
    try {
      await notifications.scheduleNotification(notification);
    } catch (error) {
      logger.logError(error);
      failedNotifications.push(notification);
    }
  }
  return failedNotifications;
}

/**
 * Schedules and cancels notifications until the device's schedule matches `state`, and returns
 * those that could not be scheduled. `shouldRescheduleAll` also schedules the ones already listed.
 */
export async function reconcileNotifications(state, services, t, { shouldRescheduleAll } = {}) {
  const { notifications, clock, logger } = services;
  const scheduledIds = await notifications.listScheduledIds();
  const currentDateTime = toLocalDateTime(clock.getCurrentInstant());
  const { expectedNotifications, recentKeys } = planNotifications(state, currentDateTime, t);
  const expectedIds = new Set(expectedNotifications.map(({ id }) => id));

  // A past notification that is still listed is late, or was scheduled in another time zone.
  // Canceling it would lose it.
  const staleIds = scheduledIds.filter(
    (id) => id !== TEST_NOTIFICATION_ID && !expectedIds.has(id) && !recentKeys.has(getEventKey(id)),
  );
  for (const id of staleIds) {
    await notifications.cancelNotification(id).catch(logger.logError);
  }

  // `denied` does not stop scheduling: the user can allow notifications without reopening the app.
  if ((await notifications.getPermission()) === 'undetermined') {
    return [];
  }
  return scheduleNotifications(
    services,
    expectedNotifications.filter(({ id }) => shouldRescheduleAll || !scheduledIds.includes(id)),
  );
}
