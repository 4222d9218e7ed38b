import { selectTestVersion } from '../../lib/civics/testSelection.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { useCivicsSettings } from './useCivicsSettings.js';

/** Returns the learner's `{ testVersion, isSeniorTest }`. */
export function useCivicsTest() {
  const testVersion = useRecordsSelector(selectTestVersion);
  const { isSeniorTest } = useCivicsSettings();
  return { testVersion, isSeniorTest };
}
