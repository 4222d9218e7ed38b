import { MilestoneForm } from '../../../../components/milestones/MilestoneForm.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function NewMilestoneRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <MilestoneForm caseRecord={caseRecord} />
    </RecordGuard>
  );
}
