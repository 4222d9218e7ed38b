import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { PrepCardForm } from '../../../../components/prepCards/PrepCardForm.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRecord } from '../../../../hooks/useRecords.js';

export default function EditPrepCardRoute() {
  const { caseId, cardId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const card = useRecord('prepCards', { id: cardId, caseId });
  return (
    <RecordGuard record={card}>
      <PrepCardForm caseRecord={caseRecord} card={card} />
    </RecordGuard>
  );
}
