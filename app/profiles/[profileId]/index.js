import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { ProfileDetail } from '../../../components/profiles/ProfileDetail.js';
import { useRouteProfile } from '../../../hooks/profiles/useRouteProfile.js';

export default function ProfileDetailRoute() {
  const profile = useRouteProfile();
  return (
    <RecordGuard record={profile}>
      <ProfileDetail profile={profile} />
    </RecordGuard>
  );
}
