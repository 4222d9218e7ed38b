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

function ResultActions({ missedIds, canPractice }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const practiceRoute = `/civics/practice?questionIds=${formatQuestionIds(missedIds)}`;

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
  const router = useRouter();
  const { testVersion } = useCivicsTest();
  const missedQuestions = findQuestions(listTestQuestions(result), result.missedIds);
  // The same ids name other questions in another test version.
  const canPractice = missedQuestions.length > 0 && result.testVersion === testVersion;
  const openQuestion = ({ id }) => router.navigate(`/civics/study/${id}`);

  return (
    <ScrollScreen
      header={header}
      footer={<ResultActions missedIds={result.missedIds} canPractice={canPractice} />}
    >
      <ScoreCard result={result} />
      {missedQuestions.length === 0 ? (
        <EmptyRow icon="check-circle" message={t('civics.result.noneMissed')} />
      ) : (
        <Section title={t('civics.result.missed')} count={missedQuestions.length}>
          {missedQuestions.map((question) => (
            <QuestionSummary
              key={question.id}
              question={question}
              onPress={canPractice ? () => openQuestion(question) : undefined}
            />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
