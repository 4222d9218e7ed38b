import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useNotificationOffsetDays } from '../../hooks/reminders/useNotificationOffsetDays.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getSavedMilestoneValues } from '../../lib/milestones/milestoneDefaults.js';
import { deleteMilestone, saveMilestone } from '../../lib/milestones/milestoneOperations.js';
import { MILESTONE_STATES, milestoneFormSchema } from '../../lib/milestones/milestoneSchema.js';
import { LinkedDocumentField } from '../documents/LinkedDocumentField.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';
import { MilestoneDateFields } from './MilestoneDateFields.js';
import { MilestoneTypeField } from './MilestoneTypeField.js';

/** Edits `milestone`, or without one creates a milestone in `caseRecord` from `initialValues`. */
export function MilestoneForm({ caseRecord, milestone, initialValues }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const reference = { id: useRecordId(milestone), caseId: caseRecord.id };
  const storedOffsetDays = useNotificationOffsetDays(reference);
  const form = useSchemaForm(
    milestoneFormSchema,
    milestone ? getSavedMilestoneValues(milestone, storedOffsetDays) : initialValues,
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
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
      <SampleCaseBanner caseId={caseRecord.id} />
      <Card>
        <MilestoneTypeField form={form} />
        <TextField
          control={control}
          name="name"
          label={t('milestones.fields.name')}
          placeholder={t(`milestones.namePlaceholders.${type}`)}
        />
        <LinkedDocumentField
          control={control}
          caseId={caseRecord.id}
          label={t('milestones.fields.document')}
        />
      </Card>
      <MilestoneDateFields control={control} />
      <Card>
        <ChoiceField
          control={control}
          name="state"
          label={t('milestones.fields.state')}
          options={stateOptions}
        />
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
