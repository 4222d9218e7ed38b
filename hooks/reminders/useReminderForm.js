import { useState } from 'react';
import { splitDateTime, toLocalDateTime } from '../../lib/dates/calendarDates.js';
import { getCurrentOccurrence } from '../../lib/reminders/recurrence.js';
import { getDefaultFireAt } from '../../lib/reminders/reminderDefaults.js';
import { createReminderFormSchema } from '../../lib/reminders/reminderSchema.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useSchemaForm } from '../useSchemaForm.js';

/** Returns the form of `reminder`, or of a new one with `title` and the nullable `caseId` and `date`. */
export function useReminderForm({ reminder, title, caseId, date }) {
  const { clock } = useServices();
  const getCurrentDateTime = () => toLocalDateTime(clock.getCurrentInstant());
  const [occurrence] = useState(() =>
    reminder
      ? getCurrentOccurrence(reminder, getCurrentDateTime())
      : getDefaultFireAt(date, getCurrentDateTime()),
  );
  const savedSchedule = reminder && { occurrence, repeat: reminder.repeat };

  return useSchemaForm(createReminderFormSchema({ savedSchedule, getCurrentDateTime }), {
    ...(reminder ?? { title, caseId, repeat: 'none' }),
    ...splitDateTime(occurrence),
  });
}
