import { memo } from 'react';
import { splitDateTime } from '../../lib/dates/calendarDates.js';
import { formatLocalDateTime } from '../../lib/dates/dateText.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { DatedCard } from '../agenda/DatedCard.js';

export const ReminderCard = memo(function ReminderCard({ reminder }) {
  const currentDateTime = useCurrentDateTime();
  const { title, caseId, fireAt, linkedRecord } = reminder;
  const route = linkedRecord
    ? getRecordRoute('milestones', { id: linkedRecord.id, caseId })
    : getRecordRoute('reminders', reminder);

  return (
    <DatedCard
      title={title}
      caseId={caseId}
      date={splitDateTime(fireAt).date}
      dateText={formatLocalDateTime(fireAt)}
      tone={fireAt < currentDateTime ? 'danger' : 'accent'}
      route={route}
    />
  );
});
