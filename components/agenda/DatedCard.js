import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords.js';
import { formatCountdown } from '../../lib/dates/dateText.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Layout.js';
import { StripeCard } from '../ui/StripeCard.js';
import { Text } from '../ui/Text.js';

/** A dated record with the title of its case and a countdown. Pressing it opens `route`. */
export function DatedCard({ title, caseId, date, dateText, tone, route }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const caseRecord = useRecord('cases', { id: caseId });

  return (
    <StripeCard tone={tone} onPress={() => router.push(route)}>
      <Text variant="strong">{title}</Text>
      {caseRecord && (
        <Text variant="secondary" tone="muted">
          {caseRecord.title}
        </Text>
      )}
      <Row wraps>
        <Badge text={formatCountdown(date, today, t)} tone={tone} />
        <Text variant="secondary">{dateText}</Text>
      </Row>
    </StripeCard>
  );
}
