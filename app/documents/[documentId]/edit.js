import { DocumentForm } from '../../../components/documents/DocumentForm.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteDocument } from '../../../hooks/documents/useRouteDocument.js';

export default function EditDocumentRoute() {
  const documentRecord = useRouteDocument();
  return (
    <RecordGuard record={documentRecord}>
      <DocumentForm documentRecord={documentRecord} />
    </RecordGuard>
  );
}
