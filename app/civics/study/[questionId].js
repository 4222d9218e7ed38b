import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StudyDeck } from '../../../components/civics/StudyDeck.js';
import { UnavailableQuestionsScreen } from '../../../components/civics/UnavailableQuestionsScreen.js';
import { usePracticeQuestions } from '../../../hooks/civics/usePracticeQuestions.js';
import { findQuestions } from '../../../lib/civics/questionBanks.js';
import { parseQuestionIds } from '../../../lib/civics/questionIds.js';

export default function StudyDeckRoute() {
  const { t } = useTranslation();
  const { questionId, questionIds } = useLocalSearchParams();
  const deckIds = parseQuestionIds(questionIds ?? questionId);
  const questions = findQuestions(usePracticeQuestions(), deckIds);
  const initialIndex = questions.findIndex(({ id }) => id === Number(questionId));

  if (initialIndex === -1) {
    return <UnavailableQuestionsScreen title={t('civics.modes.study')} />;
  }
  return <StudyDeck questions={questions} initialIndex={initialIndex} />;
}
