import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useNotificationOffsetDays } from '../../hooks/reminders/useNotificationOffsetDays.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { deleteMilestone, saveMilestone } from '../../lib/milestones/milestoneOperations.js';
import { MILESTONE_STATES, milestoneFormSchema } from '../../lib/milestones/milestoneSchema.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DateField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { RemindMeField } from '../reminders/RemindMeField.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';

const NEW_MILESTONE_VALUES = { name: '', type: 'step', date: null, state: 'planned' };

/** Edits `milestone`, or creates one in `caseRecord` when it is undefined. */
export function MilestoneForm({ caseRecord, milestone }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const reference = { id: useRecordId(milestone), caseId: caseRecord.id };
  const notificationOffsetDays = useNotificationOffsetDays(reference);
  const form = useSchemaForm(milestoneFormSchema, {
    ...(milestone ?? NEW_MILESTONE_VALUES),
    notificationOffsetDays,
  });
  const { control } = form;
  const stateOptions = MILESTONE_STATES.map((value) => ({
    value,
    label: t(`milestones.states.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t(milestone ? 'milestones.edit' : 'milestones.new')}
      subtitle={caseRecord.title}
      onSave={(values) => commitWithReminder(saveMilestone, { ...reference, values })}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('milestones.fields.name')}
          placeholder={t('milestones.fields.namePlaceholder')}
        />
        <DateField control={control} name="date" label={t('milestones.fields.date')} isOptional />
        <ChoiceField
          control={control}
          name="state"
          label={t('milestones.fields.state')}
          options={stateOptions}
        />
        <RemindMeField control={control} dateName="date" defaultOffsetDays={[]} />
      </Card>
      {milestone && (
        <DeleteButton
          title={t('milestones.delete.action')}
          question={t('milestones.delete.question')}
          onDelete={() => commit(deleteMilestone, reference)}
        />
      )}
    </FormScreen>
  );
}
