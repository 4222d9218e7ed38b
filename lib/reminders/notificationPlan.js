import { minutesInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { addElapsedMinutes } from '../dates/calendarDates.js';
import { formatLocalDateTime } from '../dates/dateText.js';
import { generateNotificationEvents } from './notificationEvents.js';
import { formatNotificationText } from './notificationText.js';

// iOS holds 64 pending notifications and drops the excess.
const MAX_EVENT_COUNT = 59;

// Longer than an Android alarm's delay, and than the 26 hours between the farthest time zones.
const MAX_DELIVERY_DELAY_MINUTES = 2 * minutesInDay;

const ID_SEPARATOR = '@';

/** The id includes the instant, so that a change of time zone replaces the notification. */
function createNotification({ key, dateTime }, content) {
  const instant = parseISO(dateTime);
  return { id: `${key}${ID_SEPARATOR}${instant.getTime()}`, instant, ...content };
}

export function getEventKey(notificationId) {
  return notificationId.split(ID_SEPARATOR)[0];
}

/** Asks the user to open the app, which schedules `omittedEvent` and the events after it. */
function createOverflowNotification(events, omittedEvent, t) {
  const { dateTime } =
    events.findLast((event) => event.dateTime < omittedEvent.dateTime) ?? omittedEvent;
  const content = {
    title: t('reminders.notification.overflowTitle'),
    body: t('reminders.notification.overflowBody', {
      dateTime: formatLocalDateTime(omittedEvent.dateTime),
    }),
    data: {},
  };
  return createNotification({ key: `overflow_${omittedEvent.dateTime}`, dateTime }, content);
}

/**
 * Returns `expectedNotifications`, the future notifications that the device should hold, and
 * `recentKeys`, the keys of the past events that it may have yet to deliver.
 */
export function planNotifications(state, currentDateTime, t) {
  const earliestDateTime = addElapsedMinutes(currentDateTime, -MAX_DELIVERY_DELAY_MINUTES);
  const recentKeys = new Set();
  const events = [];
  const overflowNotifications = [];

  for (const event of generateNotificationEvents(state, earliestDateTime)) {
    if (event.dateTime <= currentDateTime) {
      recentKeys.add(event.key);
    } else if (events.length < MAX_EVENT_COUNT) {
      events.push(event);
    } else {
      overflowNotifications.push(createOverflowNotification(events, event, t));
      break;
    }
  }

  const eventNotifications = events.map((event) =>
    createNotification(event, {
      ...formatNotificationText(event, t),
      data: { reminderId: event.reminder.id },
    }),
  );
  return { expectedNotifications: [...eventNotifications, ...overflowNotifications], recentKeys };
}
