import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { PrepCardList } from '../../../../components/prepCards/PrepCardList.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function PrepCardsRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <PrepCardList caseRecord={caseRecord} />
    </RecordGuard>
  );
}
