import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { findQuestions, listTestQuestions } from '../../lib/civics/questionBanks.js';
import { formatQuestionIds } from '../../lib/civics/questionIds.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { GuardedButton } from './LargeButton.js';
import { QuestionSummary } from './QuestionSummary.js';
import { ScoreCard } from './ScoreCard.js';

function ResultActions({ result }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { testVersion } = useCivicsTest();
  // The same ids name other questions in another test version.
  const canPractice = result.missedIds.length > 0 && result.testVersion === testVersion;
  const practiceRoute = `/civics/practice?questionIds=${formatQuestionIds(result.missedIds)}`;

  return (
    <>
      {canPractice && (
        <GuardedButton
          title={t('civics.result.practiceMissed')}
          onPress={() => router.replace(practiceRoute)}
        />
      )}
      <GuardedButton
        variant={canPractice ? 'neutral' : 'primary'}
        title={t('common.done')}
        onPress={goBack}
      />
    </>
  );
}

export function ResultScreen({ header, result }) {
  const { t } = useTranslation();
  const missedQuestions = findQuestions(listTestQuestions(result), result.missedIds);

  return (
    <ScrollScreen header={header} footer={<ResultActions result={result} />}>
      <ScoreCard result={result} />
      {missedQuestions.length === 0 ? (
        <EmptyRow icon="check-circle" message={t('civics.result.noneMissed')} />
      ) : (
        <Section title={t('civics.result.missed')} count={missedQuestions.length}>
          {missedQuestions.map((question) => (
            <QuestionSummary key={question.id} question={question} />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
