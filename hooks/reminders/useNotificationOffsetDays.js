import { selectLinkedReminder } from '../../lib/reminders/linkedReminders.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the offsets of the reminder linked to the dated record `reference`, or null. */
export function useNotificationOffsetDays(reference) {
  return useRecordsSelector(
    (state) => selectLinkedReminder(state, reference)?.notificationOffsetDays ?? null,
  );
}
