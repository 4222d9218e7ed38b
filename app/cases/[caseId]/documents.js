import { DocumentList } from '../../../components/documents/DocumentList.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../hooks/cases/useRouteCase.js';

export default function CaseDocumentsRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <DocumentList caseRecord={caseRecord} />
    </RecordGuard>
  );
}
