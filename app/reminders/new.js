import { useLocalSearchParams } from 'expo-router';
import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRouteCase } from '../../hooks/cases/useRouteCase.js';
import { useRouteDocument } from '../../hooks/documents/useRouteDocument.js';
import { parseDateParameter } from '../../lib/dates/dateParameter.js';

export default function NewReminderRoute() {
  const { date } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const notice = useRouteDocument();
  return (
    <ReminderForm title={notice?.name} caseId={caseRecord?.id} date={parseDateParameter(date)} />
  );
}
