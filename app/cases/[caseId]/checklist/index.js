import { Checklist } from '../../../../components/checklists/Checklist.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function ChecklistRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <Checklist caseRecord={caseRecord} />
    </RecordGuard>
  );
}
