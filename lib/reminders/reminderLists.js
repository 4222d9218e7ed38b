import sortBy from 'lodash/sortBy.js';

export function listOpenReminders(reminders) {
  const openReminders = reminders.filter((reminder) => !reminder.done);
  return sortBy(openReminders, 'fireAt');
}
