import { parseISO } from 'date-fns/parseISO';
import { joinMemoryStates } from '../../lib/civics/memoryStates.js';
import { countProgress, countProgressByCategory } from '../../lib/civics/progress.js';
import { listTestQuestions } from '../../lib/civics/questionBanks.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useRecords } from '../useRecords.js';
import { useCivicsTest } from './useCivicsTest.js';

/** Returns `{ overall, categories }`, counted over the learner's whole test on either tier. */
export function useCivicsProgress() {
  const civicsTest = useCivicsTest();
  const memoryStates = useRecords('memoryStates');
  const instant = parseISO(useCurrentDateTime());
  const questions = listTestQuestions(civicsTest);
  const entries = joinMemoryStates(questions, memoryStates, civicsTest.testVersion);
  return {
    overall: countProgress(entries, instant),
    categories: countProgressByCategory(entries, instant),
  };
}
