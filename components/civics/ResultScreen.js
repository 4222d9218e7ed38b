import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePracticeQuestions } from '../../hooks/civics/usePracticeQuestions.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { findQuestions, listTestQuestions } from '../../lib/civics/questionBanks.js';
import { formatQuestionIds } from '../../lib/civics/questionIds.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { GuardedButton } from './GuardedButton.js';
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
  const practiceQuestions = usePracticeQuestions();
  const missedQuestions = findQuestions(listTestQuestions(result), result.missedIds);
  // `result` can belong to another test version, 65/20 setting or tier.
  const isAvailable = (question) => practiceQuestions.includes(question);
  const openQuestion = ({ id }) => router.navigate(`/civics/study/${id}`);

  return (
    <ScrollScreen
      header={header}
      footer={
        <ResultActions
          missedIds={result.missedIds}
          canPractice={missedQuestions.some(isAvailable)}
        />
      }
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
              onPress={isAvailable(question) ? () => openQuestion(question) : undefined}
            />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
