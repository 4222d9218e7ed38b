import { isActiveReminder } from '../../lib/reminders/notificationEvents.js';
import { useAllRecords } from '../useRecords.js';

export function useHasActiveReminder() {
  return useAllRecords('reminders').some(isActiveReminder);
}
