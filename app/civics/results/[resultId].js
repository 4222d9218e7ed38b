import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResultScreen } from '../../../components/civics/ResultScreen.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { StackHeader } from '../../../components/ui/StackHeader.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { formatCalendarDate } from '../../../lib/dates/dateText.js';
import { joinDetails } from '../../../lib/text/joinDetails.js';

function ResultHeader({ result }) {
  const { t } = useTranslation();
  const { quizMode, takenAt, testVersion } = result;
  return (
    <StackHeader
      title={t(`civics.modes.${quizMode}`)}
      subtitle={joinDetails([formatCalendarDate(takenAt), t('civics.test.name', { testVersion })])}
    />
  );
}

export default function QuizResultRoute() {
  const { resultId } = useLocalSearchParams();
  const result = useRecord('quizResults', { id: resultId });
  return (
    <RecordGuard record={result}>
      <ResultScreen header={<ResultHeader result={result} />} result={result} />
    </RecordGuard>
  );
}
