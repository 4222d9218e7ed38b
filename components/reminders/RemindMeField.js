import xor from 'lodash/xor.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasActiveReminder } from '../../hooks/reminders/useHasActiveReminder.js';
import { formatLocalDateTime } from '../../lib/dates/dateText.js';
import {
  findNextNotificationTime,
  listAvailableOffsetDays,
} from '../../lib/reminders/notificationTimes.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useNotificationStatus } from '../../providers/NotificationsProvider.js';
import { Chip } from '../ui/Chip.js';
import { IconText } from '../ui/IconText.js';
import { Column, Row } from '../ui/Layout.js';
import { SwitchRow } from '../ui/SwitchRow.js';

function OffsetChips({ date, offsetDays, onChange }) {
  const { t } = useTranslation();
  const availableOffsetDays = listAvailableOffsetDays(date, useCurrentDateTime());
  return (
    <Row wraps style={styles.chips}>
      {availableOffsetDays.map((count) => (
        <Chip
          key={count}
          role="checkbox"
          label={t('reminders.remindMe.daysBefore', { count })}
          isSelected={offsetDays.includes(count)}
          onPress={() => onChange(xor(offsetDays, [count]))}
        />
      ))}
    </Row>
  );
}

function NextNotificationText({ due, offsetDays }) {
  const { t } = useTranslation();
  const isDenied = useNotificationStatus(({ permission }) => permission === 'denied');
  const hasActiveReminder = useHasActiveReminder();
  const dateTime = findNextNotificationTime(due, offsetDays, useCurrentDateTime());

  if (dateTime === undefined) {
    return <IconText icon="bell-off" tone="warning" text={t('reminders.remindMe.passed')} />;
  }
  // Android 13 also reports `denied` before its first prompt, which follows the first reminder.
  if (isDenied && hasActiveReminder) {
    return <IconText icon="bell-off" tone="warning" text={t('reminders.remindMe.denied')} />;
  }
  const text = t('reminders.remindMe.next', { dateTime: formatLocalDateTime(dateTime) });
  return <IconText icon="bell" text={text} />;
}

/**
 * Edits the `notificationOffsetDays` of a form: null for no reminder, or the offsets in days before
 * the date in the field `dateName`. An offset that has passed is hidden but kept, so it applies
 * again if the date moves later. `startTime` is the time of an appointment.
 */
export function RemindMeField({ control, dateName, defaultOffsetDays, startTime = null }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'notificationOffsetDays' });
  const date = useWatch({ control, name: dateName });
  const isEnabled = field.value !== null;

  if (!date) {
    return null;
  }
  return (
    <Column gap="xs">
      <SwitchRow
        icon="bell"
        title={t('reminders.remindMe.title')}
        subtitle={t(startTime ? 'reminders.remindMe.timedSubtitle' : 'reminders.remindMe.subtitle')}
        value={isEnabled}
        onChange={(isOn) => field.onChange(isOn ? defaultOffsetDays : null)}
      />
      {isEnabled && (
        <>
          <OffsetChips date={date} offsetDays={field.value} onChange={field.onChange} />
          <NextNotificationText due={{ date, time: startTime }} offsetDays={field.value} />
        </>
      )}
    </Column>
  );
}

// The touch target of a chip already separates the rows.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
