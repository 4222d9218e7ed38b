import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useQuizResults } from '../../hooks/civics/useQuizResults.js';
import { listChartResults } from '../../lib/civics/quizResults.js';
import { Button } from '../ui/Button.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { ResultRow } from './ResultRow.js';
import { ScoreChart } from './ScoreChart.js';

const MAX_ROW_COUNT = 3;

export function RecentScoresSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const results = useQuizResults();
  const chartResults = listChartResults(results);

  if (results.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('civics.results.recent')}
      action={
        <Button
          variant="link"
          title={t('common.seeAll')}
          label={t('common.seeAllNamed', { name: t('civics.results.title') })}
          onPress={() => router.navigate('/civics/results')}
        />
      }
    >
      {chartResults.length > 0 && <ScoreChart results={chartResults} />}
      <ListGroup>
        {results.slice(0, MAX_ROW_COUNT).map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </ListGroup>
    </Section>
  );
}
