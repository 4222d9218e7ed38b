import { useLocalSearchParams } from 'expo-router';
import { CaseForm } from '../../components/cases/CaseForm.js';
import { useRecord } from '../../hooks/useRecords.js';

export default function NewCaseRoute() {
  const { profileId } = useLocalSearchParams();
  const profile = useRecord('profiles', { id: profileId });
  return <CaseForm profileId={profile?.id} />;
}
