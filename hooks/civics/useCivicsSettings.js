import { selectCivicsSettings } from '../../lib/civics/civicsSettings.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

export function useCivicsSettings() {
  return useRecordsSelector(selectCivicsSettings);
}
