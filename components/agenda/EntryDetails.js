import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { formatLocalDateTime } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useNotificationStatus } from '../../providers/NotificationsProvider.js';
import { IconText } from '../ui/IconText.js';

/** The location, case, profile and notification state of an agenda entry. */
export function EntryDetails({ entry }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const { type, location, caseTitle, profileName, reminder, snoozedUntil } = entry;
  const hasSchedulingFailed = useNotificationStatus(({ failedReminderIds }) =>
    failedReminderIds.includes(reminder?.id),
  );
  const owner = joinDetails([caseTitle, profileName]);

  return (
    <>
      {location && <IconText icon="map-pin" text={maskText(location)} />}
      {owner !== '' && <IconText icon={caseTitle ? 'folder' : 'user'} text={maskText(owner)} />}
      {snoozedUntil && type === 'reminder' && (
        <IconText icon="moon" text={t('reminders.snooze.snoozed')} />
      )}
      {snoozedUntil && type !== 'reminder' && (
        <IconText
          icon="bell"
          text={t('reminders.snooze.extraNotification', {
            dateTime: formatLocalDateTime(snoozedUntil),
          })}
        />
      )}
      {hasSchedulingFailed && (
        <IconText icon="bell-off" tone="danger" text={t('reminders.failure.entry')} />
      )}
    </>
  );
}
