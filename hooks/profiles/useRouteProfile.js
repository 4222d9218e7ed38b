import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '../useRecords.js';

/** Returns the profile that the route's `profileId` parameter names, or undefined. */
export function useRouteProfile() {
  const { profileId } = useLocalSearchParams();
  return useRecord('profiles', { id: profileId });
}
