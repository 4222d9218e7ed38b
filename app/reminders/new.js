import { useLocalSearchParams } from 'expo-router';
import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRouteCase } from '../../hooks/cases/useRouteCase.js';
import { parseDateParameter } from '../../lib/dates/dateParameter.js';

export default function NewReminderRoute() {
  const { date } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  return <ReminderForm caseId={caseRecord?.id} date={parseDateParameter(date)} />;
}
