import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns whether any of `collections` holds a record. */
export function useHasRecords(collections) {
  return useRecordsSelector((state) =>
    collections.some((collection) => Object.keys(state[collection]).length > 0),
  );
}
