import { ReminderList } from '../../components/reminders/ReminderList.js';

export default function RemindersRoute() {
  return <ReminderList />;
}
