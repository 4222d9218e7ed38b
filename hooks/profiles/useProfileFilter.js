import { useState } from 'react';
import { useRecord } from '../useRecords.js';

/** Returns `[profileId, setProfileId]`. The id becomes null when its profile is deleted. */
export function useProfileFilter(initialProfileId = null) {
  const [profileId, setProfileId] = useState(initialProfileId);
  const profile = useRecord('profiles', { id: profileId });
  return [profile?.id ?? null, setProfileId];
}
