import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResultRow } from '../../../components/civics/ResultRow.js';
import { Button } from '../../../components/ui/Button.js';
import { EmptyRow } from '../../../components/ui/EmptyRow.js';
import { EmptyView } from '../../../components/ui/EmptyView.js';
import { ListGroup } from '../../../components/ui/ListGroup.js';
import { ListScreen } from '../../../components/ui/ListScreen.js';
import { StackHeader } from '../../../components/ui/StackHeader.js';
import { useCivicsTest } from '../../../hooks/civics/useCivicsTest.js';
import { useQuizResults } from '../../../hooks/civics/useQuizResults.js';
import { MAX_RESULT_COUNT } from '../../../lib/civics/quizResults.js';

export default function QuizResultsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const civicsTest = useCivicsTest();
  const results = useQuizResults();
  const limitNotice = (
    <EmptyRow icon="info" message={t('civics.results.limit', { count: MAX_RESULT_COUNT })} />
  );

  return (
    <ListScreen
      header={
        <StackHeader
          title={t('civics.results.title')}
          subtitle={t('civics.test.name', civicsTest)}
        />
      }
      data={results}
      renderItem={({ item }) => (
        <ListGroup>
          <ResultRow result={item} />
        </ListGroup>
      )}
      ListEmptyComponent={
        <EmptyView
          icon="bar-chart-2"
          title={t('civics.results.empty.title')}
          message={t('civics.results.empty.message')}
        >
          <Button
            title={t('civics.results.empty.action')}
            onPress={() => router.navigate('/civics/quiz')}
          />
        </EmptyView>
      }
      ListFooterComponent={results.length >= MAX_RESULT_COUNT ? limitNotice : null}
    />
  );
}
