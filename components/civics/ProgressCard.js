import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCivicsProgress } from '../../hooks/civics/useCivicsProgress.js';
import { useQuizResults } from '../../hooks/civics/useQuizResults.js';
import { hasReviewOnDate } from '../../lib/civics/quizResults.js';
import { REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Card } from '../ui/Card.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { LargeButton } from './LargeButton.js';
import { SegmentedBar, SegmentedBarLegend } from './SegmentedBar.js';

function DailyReviewButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const results = useQuizResults();
  const isDone = hasReviewOnDate(results, today);

  return (
    <Column>
      <LargeButton
        title={t(isDone ? 'civics.menu.reviewMore' : 'civics.menu.startReview')}
        onPress={() => router.navigate('/civics/review')}
      />
      <Text
        variant="secondary"
        tone={isDone ? 'success' : 'muted'}
        style={layoutStyles.centeredText}
      >
        {t(isDone ? 'civics.menu.reviewDone' : 'civics.menu.reviewHint')}
      </Text>
    </Column>
  );
}

export function ProgressCard() {
  const { t } = useTranslation();
  const { overall } = useCivicsProgress();
  return (
    <Card>
      <View accessible>
        <Text variant="display" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {t('civics.countOfTotal', { value: overall.known, total: overall.total })}
        </Text>
        <Text tone="muted">{t('civics.progress.questionsKnown')}</Text>
      </View>
      <SegmentedBar progress={overall} />
      <SegmentedBarLegend progress={overall} />
      <DailyReviewButton />
    </Card>
  );
}
