import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '../useRecords.js';

/** Returns the case that the route's `caseId` parameter names, or undefined. */
export function useRouteCase() {
  const { caseId } = useLocalSearchParams();
  return useRecord('cases', { id: caseId });
}
