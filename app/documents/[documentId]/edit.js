import { useLocalSearchParams } from 'expo-router';
import { DocumentForm } from '../../../components/documents/DocumentForm.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRecordById } from '../../../hooks/useRecords.js';

export default function EditDocumentRoute() {
  const { documentId } = useLocalSearchParams();
  const documentRecord = useRecordById('documents', documentId);
  return (
    <RecordGuard record={documentRecord}>
      <DocumentForm documentRecord={documentRecord} />
    </RecordGuard>
  );
}
