import { Redirect, useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../components/navigation/RecordGuard.js';
import { ReminderForm } from '../../components/reminders/ReminderForm.js';
import { useRecordById } from '../../hooks/useRecords.js';
import { getReminderRoute } from '../../lib/reminders/reminderRoutes.js';

export default function EditReminderRoute() {
  const { reminderId } = useLocalSearchParams();
  const reminder = useRecordById('reminders', reminderId);

  if (reminder?.linkedRecord) {
    return <Redirect href={getReminderRoute(reminder)} />;
  }
  return (
    <RecordGuard record={reminder}>
      <ReminderForm reminder={reminder} />
    </RecordGuard>
  );
}
