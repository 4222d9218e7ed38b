import { useLocalSearchParams } from 'expo-router';
import { ChecklistItemForm } from '../../../../components/checklists/ChecklistItemForm.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRecord } from '../../../../hooks/useRecords.js';

export default function EditChecklistItemRoute() {
  const { caseId, itemId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const item = useRecord('checklistItems', { id: itemId, caseId });
  return (
    <RecordGuard key={itemId} record={item}>
      <ChecklistItemForm caseRecord={caseRecord} item={item} />
    </RecordGuard>
  );
}
