import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { listTestQuestions } from '../../lib/civics/questionBanks.js';
import { isBelowSeniorAge } from '../../lib/civics/testSelection.js';
import { countMissingAnswers } from '../../lib/civics/variableAnswers.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

export function TestSetupRows() {
  const { t } = useTranslation();
  const router = useRouter();
  const civicsTest = useCivicsTest();
  const settings = useCivicsSettings();
  const today = useToday();
  const isBelowAge = useRecordsSelector((state) => isBelowSeniorAge(state, today));
  const questions = listTestQuestions(civicsTest);
  const missingCount = countMissingAnswers(questions, settings);
  const savedText =
    settings.typedAnswersDate &&
    t('civics.variableAnswers.savedOn', { date: formatCalendarDate(settings.typedAnswersDate) });

  return (
    <ListGroup>
      <ListRow
        icon="sliders"
        tone="neutral"
        title={t('civics.test.title')}
        subtitle={joinDetails([
          t('civics.test.name', civicsTest),
          civicsTest.isSeniorTest && t('civics.test.seniorName'),
          t('civics.test.questionCount', { total: questions.length }),
        ])}
        onPress={() => router.navigate('/civics/settings')}
      />
      {!civicsTest.isSeniorTest && !isBelowAge && (
        <ListRow
          icon="user"
          tone="neutral"
          title={t('civics.test.seniorQuestion')}
          subtitle={t('civics.test.seniorSummary')}
          onPress={() => router.navigate('/civics/settings')}
        />
      )}
      <ListRow
        icon="map-pin"
        tone={missingCount > 0 ? 'warning' : 'neutral'}
        title={t('civics.variableAnswers.title')}
        subtitle={
          missingCount > 0
            ? t('civics.variableAnswers.missing', { count: missingCount })
            : savedText
        }
        onPress={() => router.navigate('/civics/officials')}
      />
    </ListGroup>
  );
}
