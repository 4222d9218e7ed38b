import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { ProfileForm } from '../../../components/profiles/ProfileForm.js';
import { useRouteProfile } from '../../../hooks/profiles/useRouteProfile.js';

export default function EditProfileRoute() {
  const profile = useRouteProfile();
  return (
    <RecordGuard record={profile}>
      <ProfileForm profile={profile} />
    </RecordGuard>
  );
}
