import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { PrepCardForm } from '../../../../components/prepCards/PrepCardForm.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function NewPrepCardRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <PrepCardForm caseRecord={caseRecord} />
    </RecordGuard>
  );
}
