import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { joinDateTime, toLocalDateTime } from '../../lib/dates/calendarDates.js';
import { buildReminder } from './records.js';

/** Returns the local date-time of each scheduled notification, soonest first. */
export function listScheduledTimes({ notifications }) {
  return notifications.listScheduled().map(({ instant }) => toLocalDateTime(instant));
}

export function createServicesWithPermission(permission) {
  const services = createFakeServices();
  services.notifications.setPermission(permission);
  return services;
}

/** Returns the reminder that "Remind me" stores for `milestone`. */
export function buildLinkedReminder(milestone, notificationOffsetDays = [7, 1]) {
  return buildReminder({
    id: `reminder-${milestone.id}`,
    title: milestone.name,
    fireAt: joinDateTime(milestone.date, milestone.startTime ?? '09:00'),
    linkedRecord: { type: 'milestone', id: milestone.id },
    notificationOffsetDays,
  });
}
