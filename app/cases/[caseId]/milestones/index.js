import { MilestoneList } from '../../../../components/milestones/MilestoneList.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function MilestonesRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <MilestoneList caseRecord={caseRecord} />
    </RecordGuard>
  );
}
