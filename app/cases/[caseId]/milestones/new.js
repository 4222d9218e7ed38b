import { useLocalSearchParams } from 'expo-router';
import { NewMilestoneScreen } from '../../../../components/milestones/NewMilestoneScreen.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRouteDocument } from '../../../../hooks/documents/useRouteDocument.js';
import { getNewMilestoneValues } from '../../../../lib/milestones/milestoneDefaults.js';

export default function NewMilestoneRoute() {
  const { type, date } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const linkedDocument = useRouteDocument();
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
