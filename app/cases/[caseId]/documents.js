import { DocumentList } from '../../../components/documents/DocumentList.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../hooks/cases/useRouteCase.js';
import { useRecords } from '../../../hooks/useRecords.js';

export default function CaseDocumentsRoute() {
  const caseRecord = useRouteCase();
  const documents = useRecords('documents', caseRecord?.id);
  return (
    <RecordGuard record={caseRecord}>
      <DocumentList documents={documents} caseRecord={caseRecord} />
    </RecordGuard>
  );
}
