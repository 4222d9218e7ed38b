import { makeStyles } from '@rneui/themed';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { countDaysBetween } from '../../lib/dates/calendarDates.js';
import { formatDateAndTime } from '../../lib/dates/dateText.js';
import { CORNER_RADIUS, REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { useToday } from '../../providers/ClockProvider.js';
import { EntryDetails } from '../agenda/EntryDetails.js';
import { OpenNoticeButton } from '../agenda/OpenNoticeButton.js';
import { ToggleEntryButton } from '../agenda/ToggleEntryButton.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Card } from '../ui/Card.js';
import { Column, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const COUNTDOWN_SIZE = 84;

// Below this width at the default text size, the title moves below the countdown.
const MIN_TITLE_WIDTH = 140;

function Countdown({ dayCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { tone: 'inverse', maxFontSizeMultiplier: REDUCED_MAX_FONT_SCALE };

  if (dayCount === 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="section" {...textProps}>
          {t('dates.today')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant={dayCount < 100 ? 'display' : 'title'} {...textProps}>
        {t('home.next.dayCount', { dayCount })}
      </Text>
      <Text variant="label" {...textProps}>
        {t('home.next.daysAway', { count: dayCount })}
      </Text>
    </View>
  );
}

/** The next important date, with a countdown, its notice, and Done on the day. */
export function NextDateCard({ entry, onToggle }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const fontScale = useFontScale();
  const maskText = useMaskText();
  const dayCount = countDaysBetween(useToday(), entry.date);
  const { type, date, time, documentId } = entry;
  const title = maskText(entry.title);

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => router.navigate(getRecordRoute(entry.collection, entry))}
      >
        <Row wraps gap="md" style={styles.summary}>
          <Countdown dayCount={dayCount} />
          <Column gap="xs" style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Row wraps>
              <Text variant="label" tone="accent">
                {t(`agenda.types.${type}`)}
              </Text>
              <SampleBadge record={entry} />
            </Row>
            <Text variant="section">{title}</Text>
            <Text variant="secondaryStrong">{formatDateAndTime(date, time)}</Text>
          </Column>
        </Row>
        <EntryDetails entry={entry} />
      </Touchable>
      {documentId && (
        <OpenNoticeButton
          documentId={documentId}
          name={title}
          variant={dayCount === 0 ? 'primary' : 'secondary'}
        />
      )}
      {dayCount === 0 && (
        <ToggleEntryButton entry={entry} name={title} variant="secondary" onToggle={onToggle} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderColor: colors.outline.accent, backgroundColor: colors.tint.accent },
  content: { gap: SPACE.xs },
  summary: { marginBottom: SPACE.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  countdown: {
    minWidth: COUNTDOWN_SIZE,
    minHeight: COUNTDOWN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.foreground.accent,
  },
}));
