import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useErrorReporter } from '../../hooks/useErrorReporter.js';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings.js';
import { useToast } from '../../hooks/useToast.js';
import {
  useNotificationScheduler,
  useNotificationStatus,
} from '../../providers/NotificationsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { canBeDelayed } = useServices().notifications;
  const scheduler = useNotificationScheduler();
  const isDenied = useNotificationStatus(({ permission }) => permission === 'denied');
  const openSystemSettings = useOpenSystemSettings();
  const reportError = useErrorReporter();
  const showToast = useToast();

  const [sendTestNotification] = useAsyncAction(async () => {
    const { permission } = await scheduler.requestPermission();
    if (permission === 'granted') {
      await scheduler.scheduleTestNotification();
      showToast({ message: t('reminders.settings.testSent') });
    } else {
      showToast({ message: t('reminders.settings.testBlocked'), tone: 'warning' });
    }
  });

  return (
    <Section title={t('reminders.settings.title')}>
      <ListGroup>
        {isDenied && (
          <ListRow
            icon="bell-off"
            tone="warning"
            title={t('reminders.notificationsOff.title')}
            subtitle={t('reminders.settings.allow')}
            trailingIcon="external-link"
            onPress={openSystemSettings}
          />
        )}
        <ListRow
          icon="bell"
          title={t('reminders.settings.test')}
          subtitle={t('reminders.settings.privacy')}
          trailingIcon={null}
          onPress={sendTestNotification}
        />
        {canBeDelayed && (
          <ListRow
            icon="clock"
            title={t('reminders.settings.exactAlarms')}
            subtitle={t('reminders.settings.exactAlarmsHint')}
            trailingIcon="external-link"
            onPress={() => scheduler.openExactAlarmSettings().catch(reportError)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
