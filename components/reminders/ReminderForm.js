import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { addCalendarDays, splitDateTime, toLocalDateTime } from '../../lib/dates/calendarDates.js';
import { DEFAULT_NOTIFICATION_TIME } from '../../lib/reminders/linkedReminders.js';
import { deleteReminder, saveReminder } from '../../lib/reminders/reminderOperations.js';
import { createReminderFormSchema } from '../../lib/reminders/reminderSchema.js';
import { useToday } from '../../providers/ClockProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { CaseField } from '../cases/CaseField.js';
import { DateField, TimeField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';

/** Edits the standalone `reminder`, or creates one for the optional `caseId`. */
export function ReminderForm({ reminder, caseId = null }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const reference = { id: useRecordId(reminder), caseId: reminder ? reminder.caseId : caseId };
  const schema = createReminderFormSchema({
    savedFireAt: reminder?.fireAt,
    getCurrentDateTime: () => toLocalDateTime(clock.getCurrentInstant()),
  });
  const defaultValues = reminder
    ? { ...reminder, ...splitDateTime(reminder.fireAt) }
    : { title: '', caseId, date: addCalendarDays(today, 1), time: DEFAULT_NOTIFICATION_TIME };
  const form = useSchemaForm(schema, defaultValues);
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(reminder ? 'reminders.edit' : 'reminders.new')}
      onSave={(values) => commitWithReminder(saveReminder, { ...reference, values })}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('reminders.fields.title')}
          placeholder={t('reminders.fields.titlePlaceholder')}
        />
        <DateField
          control={control}
          name="date"
          label={t('reminders.fields.date')}
          dependentNames={['time']}
        />
        <TimeField control={control} name="time" label={t('reminders.fields.time')} />
        <CaseField control={control} isOptional />
      </Card>
      {reminder && (
        <DeleteButton
          title={t('reminders.delete.action')}
          question={t('reminders.delete.question')}
          onDelete={() => commit(deleteReminder, reference)}
        />
      )}
    </FormScreen>
  );
}
