import { CaseForm } from '../../../components/cases/CaseForm.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../hooks/cases/useRouteCase.js';

export default function EditCaseRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <CaseForm caseRecord={caseRecord} />
    </RecordGuard>
  );
}
