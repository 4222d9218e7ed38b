import { useLocalSearchParams } from 'expo-router';
import { Checklist } from '../../../../components/checklists/Checklist.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function ChecklistRoute() {
  const { focus } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <Checklist caseRecord={caseRecord} autoFocus={focus === 'input'} />
    </RecordGuard>
  );
}
