import { CaseDetail } from '../../../components/cases/CaseDetail.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../hooks/cases/useRouteCase.js';

export default function CaseDetailRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <CaseDetail caseRecord={caseRecord} />
    </RecordGuard>
  );
}
