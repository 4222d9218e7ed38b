import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { ProfileForm } from '../../../components/profiles/ProfileForm.js';
import { useRecord } from '../../../hooks/useRecords.js';

export default function EditProfileRoute() {
  const { profileId } = useLocalSearchParams();
  const profile = useRecord('profiles', { id: profileId });
  return (
    <RecordGuard record={profile}>
      <ProfileForm profile={profile} />
    </RecordGuard>
  );
}
