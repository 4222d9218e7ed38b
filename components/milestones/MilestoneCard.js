import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { Card } from '../ui/Card.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export const MilestoneCard = memo(function MilestoneCard({ milestone }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card style={styles.card} onPress={() => router.push(getRecordRoute('milestones', milestone))}>
      <Row wraps style={styles.heading}>
        <Text variant="strong" style={layoutStyles.shrink}>
          {milestone.name}
        </Text>
        <Text variant="secondary" tone="muted">
          {milestone.date ? formatCalendarDate(milestone.date) : t('milestones.noDate')}
        </Text>
      </Row>
      <Text variant="secondary" tone="muted">
        {t(`milestones.states.${milestone.state}`)}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
