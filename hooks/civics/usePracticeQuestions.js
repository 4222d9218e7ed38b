import { listPracticeQuestions } from '../../lib/civics/questionBanks.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useCivicsTest } from './useCivicsTest.js';

/** Returns the questions of the learner's test that their tier includes. */
export function usePracticeQuestions() {
  const civicsTest = useCivicsTest();
  const { isPremium } = usePremium();
  return listPracticeQuestions(civicsTest, isPremium);
}
