import { useRouter } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommit } from '../../hooks/useCommit.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { SPACE } from '../../lib/design/metrics.js';
import { incrementPractisedCount } from '../../lib/prepCards/prepCardOperations.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Text } from '../ui/Text.js';

function CardButton({ card, title, icon, onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon={icon}
      title={title}
      label={t('common.actionNamed', { action: title, name: card.question })}
      onPress={onPress}
    />
  );
}

export const PrepCard = memo(function PrepCard({ card }) {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const runThrottledTask = useDoubleTapGuard();
  const [isRevealed, setIsRevealed] = useState(false);
  const { id, caseId, question, answer, practisedCount } = card;

  return (
    <Card>
      <Row style={styles.heading}>
        <Column style={layoutStyles.fill}>
          <Text variant="strong">{question}</Text>
          <Row wraps>
            <Badge
              tone={practisedCount > 0 ? 'success' : 'neutral'}
              text={t('prepCards.practisedCount', { count: practisedCount })}
            />
            <SampleBadge record={card} />
          </Row>
        </Column>
        <RoundButton
          icon="edit-2"
          label={t('common.actionNamed', { action: t('prepCards.edit'), name: question })}
          onPress={() => router.navigate(`/cases/${caseId}/prep-cards/${id}`)}
        />
      </Row>
      {isRevealed && (
        <Text tone={answer ? 'default' : 'muted'}>{answer || t('prepCards.noAnswer')}</Text>
      )}
      <Row wraps style={styles.actions}>
        <CardButton
          card={card}
          icon={isRevealed ? 'eye-off' : 'eye'}
          title={t(isRevealed ? 'prepCards.hideAnswer' : 'prepCards.showAnswer')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
        <CardButton
          card={card}
          icon="check"
          title={t('prepCards.markPractised')}
          onPress={() => runThrottledTask(() => commit(incrementPractisedCount, { id, caseId }))}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  // The margin offsets the buttons' padding, which aligns their icons with the text.
  actions: { justifyContent: 'space-between', rowGap: 0, margin: -SPACE.sm },
});
