import { useTranslation } from 'react-i18next';
import { useHasActiveReminder } from '../../hooks/reminders/useHasActiveReminder.js';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings.js';
import {
  useNotificationScheduler,
  useNotificationStatus,
} from '../../providers/NotificationsProvider.js';
import { Banner } from '../ui/Banner.js';

/** Says why reminders will not notify. It renders nothing when they will, or when none is open. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const scheduler = useNotificationScheduler();
  const permission = useNotificationStatus((status) => status.permission);
  const hasFailed = useNotificationStatus((status) => status.hasFailed);
  const openSystemSettings = useOpenSystemSettings();
  const hasActiveReminder = useHasActiveReminder();

  if (!hasActiveReminder) {
    return null;
  }
  if (permission === 'denied' || permission === 'undetermined') {
    // Restored reminders can precede the first prompt, and iOS has no setting to open before it.
    const action =
      permission === 'denied'
        ? { title: t('common.openSystemSettings'), onPress: openSystemSettings }
        : { title: t('reminders.notificationsOff.turnOn'), onPress: scheduler.requestPermission };
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('reminders.notificationsOff.title')}
        message={t('reminders.notificationsOff.message')}
        action={action}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="bell-off"
        title={t('reminders.failure.title')}
        message={t('reminders.failure.message')}
        action={{ title: t('common.tryAgain'), onPress: scheduler.reconcileSchedule }}
      />
    );
  }
  return null;
}
