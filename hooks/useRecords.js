import { useMemo } from 'react';
import { selectSettings } from '../lib/settings/settings.js';
import { listRecords, selectRecord, selectRecords } from '../lib/storage/selectors.js';
import { useRecordsSelector } from '../providers/RecordsProvider.js';

/** Returns the records of one case, or the records without a case when `caseId` is omitted. */
export function useRecords(collection, caseId) {
  return useRecordsSelector((state) => selectRecords(state, collection, caseId));
}

/** Returns the records of every case, and those without one. */
export function useAllRecords(collection) {
  const partitions = useRecordsSelector((state) => state[collection]);
  return useMemo(() => listRecords(partitions), [partitions]);
}

/** Returns the record `{ id, caseId }`, or undefined. */
export function useRecord(collection, reference) {
  return useRecordsSelector((state) => selectRecord(state, collection, reference));
}

/** Searches every case. It is for documents and reminders, which can move between cases. */
export function useRecordById(collection, id) {
  return useAllRecords(collection).find((record) => record.id === id);
}

/** Returns every collection. The caller renders again after each commit. */
export function useRecordsState() {
  return useRecordsSelector((state) => state);
}

export function useSettings() {
  return useRecordsSelector(selectSettings);
}
