import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatResultScope } from '../../lib/civics/quizResults.js';
import { getInterviewRules } from '../../lib/civics/quizzes.js';
import { REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { Card } from '../ui/Card.js';
import { layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

function InterviewOutcome({ result }) {
  const { t } = useTranslation();
  const rules = getInterviewRules(result);
  const hasReachedPassCount = result.score >= rules.passCount;
  return (
    <Text
      variant="section"
      tone={hasReachedPassCount ? 'success' : 'warning'}
      style={layoutStyles.centeredText}
    >
      {hasReachedPassCount
        ? t('civics.result.reachedPassCount', rules)
        : t('civics.result.reachedFailCount', rules)}
    </Text>
  );
}

export function ScoreCard({ result }) {
  const { t } = useTranslation();
  const scope = formatResultScope(result, t);
  return (
    <Card style={styles.centered}>
      <View accessible style={styles.centered}>
        <Text variant="display" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {t('civics.countOfTotal', { value: result.score, total: result.total })}
        </Text>
        <Text tone="muted">{t('civics.result.correctAnswers')}</Text>
      </View>
      {result.quizMode === 'interview' && <InterviewOutcome result={result} />}
      {scope && (
        <Text variant="strong" tone="information" style={layoutStyles.centeredText}>
          {scope}
        </Text>
      )}
      <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
        {t('civics.result.disclaimer')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
