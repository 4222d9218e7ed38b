import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatResultScope } from '../../lib/civics/quizResults.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { ListRow } from '../ui/ListRow.js';

export function ResultRow({ result }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, quizMode, score, total, takenAt } = result;
  return (
    <ListRow
      title={joinDetails([
        t(`civics.modes.${quizMode}`),
        t('civics.countOfTotal', { value: score, total }),
      ])}
      subtitle={joinDetails([formatCalendarDate(takenAt), formatResultScope(result, t)])}
      badge={<SampleBadge record={result} />}
      onPress={() => router.navigate(`/civics/results/${id}`)}
    />
  );
}
