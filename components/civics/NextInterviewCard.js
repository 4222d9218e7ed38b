import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useRecord } from '../../hooks/useRecords.js';
import { formatCalendarDate, formatCountdown } from '../../lib/dates/dateText.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Layout.js';
import { StripeCard } from '../ui/StripeCard.js';
import { Text } from '../ui/Text.js';

export function NextInterviewCard({ milestone }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const maskText = useMaskText();
  const caseRecord = useRecord('cases', { id: milestone.caseId });

  return (
    <StripeCard
      tone="accent"
      onPress={() => router.navigate(getRecordRoute('milestones', milestone))}
    >
      <Row wraps>
        <Text variant="strong">{t('civics.nextInterview')}</Text>
        <Badge tone="accent" text={formatCountdown(milestone.date, today, t)} />
        <SampleBadge record={caseRecord} />
      </Row>
      <Text variant="secondary" tone="muted">
        {joinDetails([formatCalendarDate(milestone.date), maskText(caseRecord.title)])}
      </Text>
    </StripeCard>
  );
}
