import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useReminderForm } from '../../hooks/reminders/useReminderForm.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { deleteReminder, saveReminder } from '../../lib/reminders/reminderOperations.js';
import { REPEAT_INTERVALS } from '../../lib/reminders/reminderSchema.js';
import { useServices } from '../../providers/ServicesContext.js';
import { CaseField } from '../cases/CaseField.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DateField, TimeField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';
import { NotificationBanner } from './NotificationBanner.js';
import { ReminderStatusCard } from './ReminderStatusCard.js';

/** Edits the standalone `reminder`, or creates one with the optional `title`, `caseId` and `date`. */
export function ReminderForm({ reminder, title = '', caseId = null, date = null }) {
  const { t } = useTranslation();
  const { canBeDelayed } = useServices().notifications;
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const reference = { id: useRecordId(reminder), caseId: reminder ? reminder.caseId : caseId };
  const form = useReminderForm({ reminder, title, caseId, date });
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });
  const repeatOptions = REPEAT_INTERVALS.map((value) => ({
    value,
    label: t(`reminders.repeats.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t(reminder ? 'reminders.edit' : 'reminders.new')}
      onSave={(values) => commitWithReminder(saveReminder, { ...reference, values })}
    >
      <NotificationBanner />
      {reminder?.isSample && <SampleCaseBanner caseId={reference.caseId} />}
      {reminder && <ReminderStatusCard reminder={reminder} />}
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
        <TimeField
          control={control}
          name="time"
          label={t('reminders.fields.time')}
          hint={canBeDelayed ? t('reminders.fields.delayHint') : undefined}
        />
        <ChoiceField
          control={control}
          name="repeat"
          label={t('reminders.fields.repeat')}
          hint={repeat === 'monthly' ? t('reminders.fields.monthlyHint') : undefined}
          options={repeatOptions}
        />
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
