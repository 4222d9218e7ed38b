import { listRecords } from '../../lib/storage/selectors.js';
import { useRequestNotificationPermission } from '../../providers/NotificationsProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useCommit } from '../useCommit.js';
import { useErrorReporter } from '../useErrorReporter.js';

/** Like `useCommit`, but asks for notification permission once a real reminder is stored. */
export function useCommitWithReminder() {
  const { store } = useRepository();
  const commit = useCommit();
  const reportError = useErrorReporter();
  const requestPermission = useRequestNotificationPermission();

  return async (operation, input) => {
    const isSaved = await commit(operation, input);
    const reminders = listRecords(store.getState().reminders);
    if (isSaved && reminders.some((reminder) => !reminder.done && !reminder.isSample)) {
      await requestPermission().catch(reportError);
    }
    return isSaved;
  };
}
