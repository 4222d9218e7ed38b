import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatResultScope, MAX_CHART_RESULT_COUNT } from '../../lib/civics/quizResults.js';
import { getInterviewRules } from '../../lib/civics/quizzes.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Card } from '../ui/Card.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const COLUMN_PERCENTAGE = 100 / MAX_CHART_RESULT_COUNT;

function toPercentage(value, total) {
  return Math.round((100 * value) / total);
}

function PassMarkLine({ y }) {
  const { foreground } = useColors();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={foreground.default}
      strokeWidth={2}
      strokeDasharray="6 4"
    />
  );
}

function ScoreBar({ index, percentage, isPassing }) {
  const colors = useColors();
  const height = Math.max((CHART_HEIGHT * percentage) / 100, MIN_BAR_HEIGHT);
  return (
    <Rect
      x={`${(index + 0.2) * COLUMN_PERCENTAGE}%`}
      y={CHART_HEIGHT - height}
      width={`${0.6 * COLUMN_PERCENTAGE}%`}
      height={height}
      rx={SPACE.xs}
      fill={isPassing ? colors.foreground.accent : colors.controlBorder}
    />
  );
}

/** Plots `results`, a non-empty result of `listChartResults`, against the pass mark. */
export function ScoreChart({ results }) {
  const { t } = useTranslation();
  const rules = getInterviewRules(results[0]);
  const scope = formatResultScope(results[0], t);
  const passPercentage = toPercentage(rules.passCount, rules.maxQuestionCount);
  const percentages = results.map(({ score, total }) => toPercentage(score, total));
  const labels = percentages.map((percentage) => t('civics.results.percentage', { percentage }));

  return (
    <Card>
      {scope && (
        <Text variant="secondaryStrong" tone="information">
          {scope}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t('civics.results.chartLabel', { scores: labels.join(', ') })}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {percentages.map((percentage, index) => (
            <ScoreBar
              key={index}
              index={index}
              percentage={percentage}
              isPassing={percentage >= passPercentage}
            />
          ))}
          <PassMarkLine y={`${100 - passPercentage}%`} />
        </Svg>
        <View style={styles.labels}>
          {labels.map((label, index) => (
            <Text
              key={index}
              variant="badge"
              maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      <Row>
        <Svg width={SPACE.xxl} height={SPACE.xs}>
          <PassMarkLine y="50%" />
        </Svg>
        <Text variant="secondary" tone="muted" style={layoutStyles.fill}>
          {t('civics.results.passMark', { ...rules, percentage: passPercentage })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', marginTop: SPACE.xs },
  label: { width: `${COLUMN_PERCENTAGE}%`, textAlign: 'center' },
});
