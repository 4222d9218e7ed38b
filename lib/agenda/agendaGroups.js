/**
 * Splits chronological `entries` into `{ overdue, upcoming, done }`, with the latest done entry
 * first. A planned step whose date has passed is in none of them.
 */
export function groupEntries(entries, today) {
  return {
    overdue: entries.filter((entry) => entry.isOverdue),
    upcoming: entries.filter((entry) => !entry.isDone && !entry.isOverdue && entry.date >= today),
    done: entries.filter((entry) => entry.isDone).reverse(),
  };
}

/** Like `groupEntries`, for the entries that have a standalone or linked reminder. */
export function groupReminderEntries(entries, today) {
  const reminderEntries = entries.filter((entry) => entry.reminder !== undefined);
  return groupEntries(reminderEntries, today);
}

/** Returns every entry when `profileId` is null or undefined. */
export function filterEntriesByProfile(entries, profileId) {
  return profileId ? entries.filter((entry) => entry.profileId === profileId) : entries;
}
