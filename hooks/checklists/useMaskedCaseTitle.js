import { selectRecord } from '../../lib/storage/selectors.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { useMaskText } from '../identifiers/useMaskText.js';

/** Subscribes to the title alone, because the case record changes with each of its items. */
export function useMaskedCaseTitle(caseId) {
  const maskText = useMaskText();
  const title = useRecordsSelector((state) => selectRecord(state, 'cases', { id: caseId })?.title);
  return maskText(title ?? '');
}
