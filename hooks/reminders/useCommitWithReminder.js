import { useTranslation } from 'react-i18next';
import { isActiveReminder } from '../../lib/reminders/notificationEvents.js';
import { useNotificationScheduler } from '../../providers/NotificationsProvider.js';
import { useCommit } from '../useCommit.js';
import { useToast } from '../useToast.js';

function storesActiveReminder({ collection, record }) {
  return collection === 'reminders' && record !== null && isActiveReminder(record);
}

/**
 * Like `useCommit`. When the commit stores an open, real reminder, it also asks for notification
 * permission and tells the user if that reminder will not notify.
 */
export function useCommitWithReminder() {
  const { t } = useTranslation();
  const commit = useCommit();
  const showToast = useToast();
  const scheduler = useNotificationScheduler();

  async function enableNotifications() {
    const { permission, hasFailed } = await scheduler.requestPermission();
    if (permission === 'denied') {
      showToast({ message: t('reminders.notificationsOff.saved'), tone: 'warning' });
    } else if (hasFailed) {
      showToast({ message: t('reminders.failure.saved'), tone: 'danger' });
    }
  }

  return async (operation, input) => {
    let hasActiveReminder = false;
    function runAndInspectOperation(state, operationInput, context) {
      const changes = operation(state, operationInput, context);
      hasActiveReminder = changes.some(storesActiveReminder);
      return changes;
    }

    const isSaved = await commit(runAndInspectOperation, input);
    if (isSaved && hasActiveReminder) {
      await enableNotifications();
    }
    return isSaved;
  };
}
