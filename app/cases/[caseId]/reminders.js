import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { ReminderList } from '../../../components/reminders/ReminderList.js';
import { useRouteCase } from '../../../hooks/cases/useRouteCase.js';

export default function CaseRemindersRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <ReminderList caseRecord={caseRecord} />
    </RecordGuard>
  );
}
