import { useLocalSearchParams } from 'expo-router';
import { useRecordById } from '../useRecords.js';

/** Returns the document that the route's `documentId` parameter names, or undefined. */
export function useRouteDocument() {
  const { documentId } = useLocalSearchParams();
  return useRecordById('documents', documentId);
}
