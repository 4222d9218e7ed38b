import { useLocalSearchParams } from 'expo-router';
import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRouteCase } from '../../hooks/cases/useRouteCase.js';
import { useRecordById } from '../../hooks/useRecords.js';
import { parseDateParameter } from '../../lib/dates/dateParameter.js';

export default function NewReminderRoute() {
  const { date, documentId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const notice = useRecordById('documents', documentId);
  return (
    <ReminderForm title={notice?.name} caseId={caseRecord?.id} date={parseDateParameter(date)} />
  );
}
