import { listVersionResults } from '../../lib/civics/quizResults.js';
import { useRecords } from '../useRecords.js';
import { useCivicsTest } from './useCivicsTest.js';

/** Returns the results of the learner's test version, newest first. */
export function useQuizResults() {
  const { testVersion } = useCivicsTest();
  const results = useRecords('quizResults');
  return listVersionResults(results, testVersion);
}
