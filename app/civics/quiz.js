import { Quiz } from '../../components/civics/Quiz.js';

export default function QuickQuizRoute() {
  return <Quiz quizMode="quiz" />;
}
