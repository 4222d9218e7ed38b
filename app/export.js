import { useLocalSearchParams } from 'expo-router';
import { ExportScreen } from '../components/export/ExportScreen.js';

export default function ExportRoute() {
  const { caseId, profileId } = useLocalSearchParams();
  const subjectId = caseId ?? profileId;
  return <ExportScreen key={subjectId} subjectId={subjectId} />;
}
