import { useLocalSearchParams } from 'expo-router';
import { Quiz } from '../../components/civics/Quiz.js';
import { parseQuestionIds } from '../../lib/civics/questionIds.js';

export default function MissedQuestionsRoute() {
  const { questionIds } = useLocalSearchParams();
  return <Quiz key={questionIds} quizMode="practice" questionIds={parseQuestionIds(questionIds)} />;
}
