import { CalendarScreen } from '../../components/calendar/CalendarScreen.js';

export default function CalendarRoute() {
  return <CalendarScreen />;
}
