import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast.js';
import { getReminderRoute } from '../../lib/reminders/reminderRoutes.js';
import { listRecords } from '../../lib/storage/selectors.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';

/** Opens the record of a tapped notification. A tap waits until this component is mounted. */
export function NotificationTapHandler() {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { notifications } = useServices();
  const { store } = useRepository();

  const openReminder = useEffectEvent(({ reminderId }) => {
    // The test and overflow notifications only open the app.
    if (reminderId === undefined) {
      return;
    }
    const reminder = listRecords(store.getState().reminders).find(({ id }) => id === reminderId);
    if (reminder) {
      router.navigate(getReminderRoute(reminder));
    } else {
      showToast({ message: t('reminders.notification.deleted') });
    }
  });

  useEffect(() => notifications.subscribeToTaps((data) => openReminder(data)), [notifications]);

  return null;
}
