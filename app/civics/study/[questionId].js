import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StudyPager } from '../../../components/civics/StudyPager.js';
import { UnavailableQuestionsScreen } from '../../../components/civics/UnavailableQuestionsScreen.js';
import { usePracticeQuestions } from '../../../hooks/civics/usePracticeQuestions.js';
import { findQuestions } from '../../../lib/civics/questionBanks.js';
import { parseQuestionIds } from '../../../lib/civics/questionIds.js';

export default function StudyQuestionRoute() {
  const { t } = useTranslation();
  const { questionId, questionIds } = useLocalSearchParams();
  const ids = parseQuestionIds(questionIds ?? questionId);
  const questions = findQuestions(usePracticeQuestions(), ids);
  const initialIndex = questions.findIndex(({ id }) => id === Number(questionId));

  if (initialIndex === -1) {
    return <UnavailableQuestionsScreen title={t('civics.modes.study')} />;
  }
  return <StudyPager questions={questions} initialIndex={initialIndex} />;
}
