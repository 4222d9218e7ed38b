import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { formatLocalDateTime } from '../../lib/dates/dateText.js';
import { snoozeReminder } from '../../lib/reminders/reminderOperations.js';
import { listSnoozeOptions } from '../../lib/reminders/snoozeOptions.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

function SnoozeSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const commitWithReminder = useCommitWithReminder();
  const { id, caseId } = entry.reminder;
  const actions = listSnoozeOptions(entry, useCurrentDateTime()).map(({ name, dateTime }) => ({
    title: t(`reminders.snooze.options.${name}`),
    subtitle: formatLocalDateTime(dateTime),
    trailingIcon: null,
    onPress: () => commitWithReminder(snoozeReminder, { id, caseId, snoozedUntil: dateTime }),
  }));

  return (
    <ActionSheet title={t('reminders.snooze.action')} actions={actions} onClose={onClose}>
      {entry.type !== 'reminder' && <Text tone="muted">{t('reminders.snooze.dateUnchanged')}</Text>}
    </ActionSheet>
  );
}

/** Snoozes the reminder of the agenda `entry`. `name` is its masked title, for screen readers. */
export function SnoozeButton({ entry, name }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('reminders.snooze.action');
  return (
    <>
      <Button
        variant="link"
        icon="moon"
        title={title}
        label={t('common.actionNamed', { action: title, name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SnoozeSheet entry={entry} onClose={() => setIsOpen(false)} />}
    </>
  );
}
