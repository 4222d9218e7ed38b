import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '../../../components/documents/DocumentViewer.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRecordById } from '../../../hooks/useRecords.js';

export default function DocumentRoute() {
  const { documentId } = useLocalSearchParams();
  const documentRecord = useRecordById('documents', documentId);
  return (
    <RecordGuard record={documentRecord}>
      <DocumentViewer documentRecord={documentRecord} />
    </RecordGuard>
  );
}
