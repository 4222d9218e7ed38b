import { useRouter } from 'expo-router';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { getEntryTone, ICON_BY_ENTRY_TYPE } from '../../lib/agenda/entryAppearance.js';
import { formatDateAndTime } from '../../lib/dates/dateText.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SnoozeButton } from '../reminders/SnoozeButton.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { IconText } from '../ui/IconText.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { StripeCard } from '../ui/StripeCard.js';
import { Text } from '../ui/Text.js';
import { CountdownBadge } from './CountdownBadge.js';
import { EntryDetails } from './EntryDetails.js';
import { OpenNoticeButton } from './OpenNoticeButton.js';
import { ToggleEntryButton } from './ToggleEntryButton.js';

/**
 * An agenda entry that opens its record. `onToggle`, from `useToggleEntry`, adds Done and Snooze.
 * Every change rebuilds the entries, so props are compared by value.
 */
export const AgendaCard = memo(function AgendaCard({ entry, onToggle }) {
  const { t } = useTranslation();
  const router = useRouter();
  const maskText = useMaskText();
  const { type, date, time, documentId, reminder, isDone } = entry;
  const title = maskText(entry.title);
  const isRepeating = reminder !== undefined && reminder.repeat !== 'none';
  const typeText = isRepeating
    ? t(`reminders.repeats.${reminder.repeat}`)
    : t(`agenda.types.${type}`);

  const actions = (onToggle || documentId) && (
    <>
      {onToggle && <ToggleEntryButton entry={entry} name={title} onToggle={onToggle} />}
      {onToggle && reminder && !isDone && <SnoozeButton entry={entry} name={title} />}
      {documentId && <OpenNoticeButton documentId={documentId} name={title} />}
    </>
  );

  return (
    <StripeCard
      tone={getEntryTone(entry)}
      actions={actions}
      onPress={() => router.navigate(getRecordRoute(entry.collection, entry))}
    >
      <Row wraps gap="xs">
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Row wraps gap="xs" style={layoutStyles.shrink}>
          <CountdownBadge entry={entry} />
          <SampleBadge record={entry} />
        </Row>
      </Row>
      <IconText
        icon={isRepeating ? 'repeat' : ICON_BY_ENTRY_TYPE[type]}
        tone="default"
        text={joinDetails([typeText, formatDateAndTime(date, time)])}
      />
      <EntryDetails entry={entry} />
    </StripeCard>
  );
}, isEqual);

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
