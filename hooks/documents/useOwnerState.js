import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the part of the state that holds the owners of documents: `{ cases, profiles }`. */
export function useOwnerState() {
  const cases = useRecordsSelector((state) => state.cases);
  const profiles = useRecordsSelector((state) => state.profiles);
  return { cases, profiles };
}
