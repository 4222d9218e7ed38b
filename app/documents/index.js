import { useLocalSearchParams } from 'expo-router';
import { DocumentList } from '../../components/documents/DocumentList.js';
import { useAllRecords, useRecord } from '../../hooks/useRecords.js';

export default function AllDocumentsRoute() {
  const { profileId } = useLocalSearchParams();
  const profile = useRecord('profiles', { id: profileId });
  const documents = useAllRecords('documents');
  return <DocumentList documents={documents} initialProfileId={profile?.id} />;
}
