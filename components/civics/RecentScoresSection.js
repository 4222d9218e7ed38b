import { useTranslation } from 'react-i18next';
import { useQuizResults } from '../../hooks/civics/useQuizResults.js';
import { listChartResults } from '../../lib/civics/quizResults.js';
import { SeeAllButton } from '../navigation/SeeAllButton.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { ResultRow } from './ResultRow.js';
import { ScoreChart } from './ScoreChart.js';

const MAX_ROW_COUNT = 3;

export function RecentScoresSection() {
  const { t } = useTranslation();
  const results = useQuizResults();
  const chartResults = listChartResults(results);

  if (results.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('civics.results.recent')}
      action={<SeeAllButton listTitle={t('civics.results.title')} listRoute="/civics/results" />}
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
