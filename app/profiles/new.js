import { ProfileForm } from '../../components/profiles/ProfileForm.js';

export default function NewProfileRoute() {
  return <ProfileForm />;
}
