import { useTranslation } from 'react-i18next';
import { isActiveReminder } from '../../lib/reminders/notificationEvents.js';
import { useNotificationScheduler } from '../../providers/NotificationsProvider.js';
import { useCommitResult } from '../useCommit.js';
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
  const commit = useCommitResult();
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
    const result = await commit(operation, input);
    if (result?.changes.some(storesActiveReminder)) {
      await enableNotifications();
    }
    return result !== null;
  };
}
