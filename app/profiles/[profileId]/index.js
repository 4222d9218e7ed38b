import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { ProfileDetail } from '../../../components/profiles/ProfileDetail.js';
import { useRecord } from '../../../hooks/useRecords.js';

export default function ProfileDetailRoute() {
  const { profileId } = useLocalSearchParams();
  const profile = useRecord('profiles', { id: profileId });
  return (
    <RecordGuard record={profile}>
      <ProfileDetail profile={profile} />
    </RecordGuard>
  );
}
