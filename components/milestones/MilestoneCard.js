import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateAndTime } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { CountdownBadge } from '../agenda/CountdownBadge.js';
import { OpenNoticeButton } from '../agenda/OpenNoticeButton.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Checkbox } from '../ui/Checkbox.js';
import { IconText } from '../ui/IconText.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** `status` is the `{ type, date, isDone, isOverdue }` of `milestone`. */
export function MilestoneCard({ milestone, status, elapsedDays, isNext, onToggle }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { name, type, date, startTime, location, documentId, isSample } = milestone;
  const undatedText = t(status.isDone ? 'milestones.states.done' : 'milestones.noDate');
  const dateText = date ? formatDateAndTime(date, startTime) : undatedText;
  const hasCountdown = date !== null && !status.isDone;

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.row}>
        <Touchable
          style={styles.content}
          onPress={() => router.navigate(getRecordRoute('milestones', milestone))}
        >
          <Text variant="strong">{name}</Text>
          <Text variant="secondary" tone="muted">
            {joinDetails([t(`agenda.types.${type}`), dateText])}
          </Text>
          {location && <IconText icon="map-pin" text={location} />}
          {elapsedDays !== null && (
            <IconText
              icon="corner-down-right"
              text={t('milestones.elapsedDays', { count: elapsedDays })}
            />
          )}
          {(isNext || hasCountdown || isSample) && (
            <Row wraps gap="xs">
              {isNext && <Badge text={t('milestones.next')} tone="accent" />}
              {hasCountdown && <CountdownBadge entry={status} />}
              <SampleBadge record={milestone} />
            </Row>
          )}
        </Touchable>
        <Checkbox
          label={t('common.actionNamed', { action: t('common.done'), name })}
          isChecked={status.isDone}
          style={styles.checkbox}
          onPress={() => onToggle(milestone)}
        />
      </Row>
      {documentId && (
        <Row style={styles.actions}>
          <OpenNoticeButton documentId={documentId} name={name} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { alignItems: 'flex-start' },
  content: { flex: 1, gap: SPACE.xs, padding: SPACE.md, paddingRight: 0 },
  checkbox: { padding: SPACE.md },
  actions: { paddingHorizontal: SPACE.xs },
});
