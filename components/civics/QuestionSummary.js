import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { listAcceptedAnswers } from '../../lib/civics/variableAnswers.js';
import { SPACE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

const MIN_PREVIEW_ANSWER_COUNT = 3;

function formatAnswerPreview(answers, requiredAnswerCount, t) {
  const shownAnswers = answers.slice(0, Math.max(requiredAnswerCount, MIN_PREVIEW_ANSWER_COUNT));
  const count = answers.length - shownAnswers.length;
  return joinDetails([...shownAnswers, count > 0 && t('civics.study.moreAnswers', { count })]);
}

/** A list card with a question and its first answers. `badge` and `onPress` are optional. */
export function QuestionSummary({ question, badge, onPress }) {
  const { t } = useTranslation();
  const settings = useCivicsSettings();
  const answers = listAcceptedAnswers(question, settings);

  return (
    <Card style={styles.card} onPress={onPress}>
      <Row wraps>
        <Text variant="secondary" tone="muted" style={styles.number}>
          {t('civics.card.number', { id: question.id })}
        </Text>
        {badge}
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Row>
      <Text variant="strong">{question.question}</Text>
      {answers.length > 0 ? (
        <Text tone="accent">{formatAnswerPreview(answers, question.requiredAnswerCount, t)}</Text>
      ) : (
        <Text tone="muted">{t('civics.study.missingAnswer')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md },
  number: { flexGrow: 1 },
});
