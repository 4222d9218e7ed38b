import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../components/navigation/RecordGuard.js';
import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRecordById } from '../../hooks/useRecords.js';

export default function EditReminderRoute() {
  const { reminderId } = useLocalSearchParams();
  const reminder = useRecordById('reminders', reminderId);
  return (
    <RecordGuard record={reminder}>
      <ReminderForm reminder={reminder} />
    </RecordGuard>
  );
}
