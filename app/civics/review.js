import { Quiz } from '../../components/civics/Quiz.js';

export default function DailyReviewRoute() {
  return <Quiz quizMode="review" />;
}
