import { useState } from 'react';
import { useRecord } from '../useRecords.js';

/** Returns `[profileId, setProfileId]`. The id becomes null when its profile is deleted. */
export function useProfileFilter() {
  const [profileId, setProfileId] = useState(null);
  const profile = useRecord('profiles', { id: profileId });
  return [profile?.id ?? null, setProfileId];
}
