import { useLocalSearchParams } from 'expo-router';
import { NewMilestoneScreen } from '../../../../components/milestones/NewMilestoneScreen.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRecordById } from '../../../../hooks/useRecords.js';
import { getNewMilestoneValues } from '../../../../lib/milestones/milestoneDefaults.js';

export default function NewMilestoneRoute() {
  const { type, date, documentId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const linkedDocument = useRecordById('documents', documentId);
  const initialValues = getNewMilestoneValues({ type, date, documentId: linkedDocument?.id });
  return (
    <RecordGuard record={caseRecord}>
      <NewMilestoneScreen
        caseRecord={caseRecord}
        initialValues={initialValues}
        hasChosenType={type === initialValues.type}
      />
    </RecordGuard>
  );
}
