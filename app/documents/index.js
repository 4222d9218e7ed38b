import { DocumentList } from '../../components/documents/DocumentList.js';
import { useRouteProfile } from '../../hooks/profiles/useRouteProfile.js';
import { useAllRecords } from '../../hooks/useRecords.js';

export default function AllDocumentsRoute() {
  const profile = useRouteProfile();
  const documents = useAllRecords('documents');
  return <DocumentList documents={documents} initialProfileId={profile?.id} />;
}
