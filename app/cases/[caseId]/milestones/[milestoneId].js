import { useLocalSearchParams } from 'expo-router';
import { MilestoneForm } from '../../../../components/milestones/MilestoneForm.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRecord } from '../../../../hooks/useRecords.js';

export default function EditMilestoneRoute() {
  const { caseId, milestoneId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const milestone = useRecord('milestones', { id: milestoneId, caseId });
  return (
    <RecordGuard record={milestone}>
      <MilestoneForm caseRecord={caseRecord} milestone={milestone} />
    </RecordGuard>
  );
}
