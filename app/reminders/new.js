import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRouteCase } from '../../hooks/cases/useRouteCase.js';

export default function NewReminderRoute() {
  const caseRecord = useRouteCase();
  return <ReminderForm caseId={caseRecord?.id} />;
}
