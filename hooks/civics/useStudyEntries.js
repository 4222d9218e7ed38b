import { joinMemoryStates } from '../../lib/civics/memoryStates.js';
import { indexStudyEntries } from '../../lib/civics/studyList.js';
import { useRecords } from '../useRecords.js';
import { useCivicsSettings } from './useCivicsSettings.js';
import { useCivicsTest } from './useCivicsTest.js';
import { usePracticeQuestions } from './usePracticeQuestions.js';

/** Returns `{ question, memoryState, searchText }` for each question that the learner can study. */
export function useStudyEntries() {
  const { testVersion } = useCivicsTest();
  const settings = useCivicsSettings();
  const questions = usePracticeQuestions();
  const memoryStates = useRecords('memoryStates');
  return indexStudyEntries(joinMemoryStates(questions, memoryStates, testVersion), settings);
}
