import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { useToggleEntry } from '../../hooks/agenda/useToggleEntry.js';
import { formatDateAndTime } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { CountdownBadge } from '../agenda/CountdownBadge.js';
import { ToggleEntryButton } from '../agenda/ToggleEntryButton.js';
import { Card } from '../ui/Card.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { SnoozeButton } from './SnoozeButton.js';

/** Puts Done and Snooze on the screen that the notification of a standalone `reminder` opens. */
export function ReminderStatusCard({ reminder }) {
  const { t } = useTranslation();
  const toggleEntry = useToggleEntry();
  const entry = useAgenda(reminder.caseId).find(({ id }) => id === reminder.id);

  // The agenda of a hidden screen is stale, so it lacks a reminder that has since changed cases.
  if (entry === undefined) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Row wraps style={styles.status}>
        <CountdownBadge entry={entry} />
        <Text variant="secondary" style={layoutStyles.shrink}>
          {joinDetails([
            entry.snoozedUntil && t('reminders.snooze.snoozed'),
            formatDateAndTime(entry.date, entry.time),
          ])}
        </Text>
      </Row>
      <Row wraps>
        <ToggleEntryButton entry={entry} name={entry.title} onToggle={toggleEntry} />
        {!entry.isDone && <SnoozeButton entry={entry} name={entry.title} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.sm },
  status: { padding: SPACE.sm },
});
