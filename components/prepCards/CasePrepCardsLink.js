import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { IconBox } from '../ui/IconBox.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** A row that shows how many cards of the case `caseId` were practiced, and opens them. */
export function CasePrepCardsLink({ caseId, title, badge }) {
  const { t } = useTranslation();
  const router = useRouter();
  const cards = useRecords('prepCards', caseId);
  const practisedCardCount = cards.filter((card) => card.practisedCount > 0).length;

  return (
    <Card onPress={() => router.navigate(`/cases/${caseId}/prep-cards`)}>
      <Row gap="md">
        <IconBox name="message-square" />
        <Column gap="xs" style={layoutStyles.fill}>
          <Text variant="strong">{title}</Text>
          <Row wraps>
            <Text variant="secondary" tone="muted" style={layoutStyles.shrink}>
              {t('prepCards.progress', { count: cards.length, practisedCardCount })}
            </Text>
            {badge}
          </Row>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
