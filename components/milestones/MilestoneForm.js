import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useNotificationOffsetDays } from '../../hooks/reminders/useNotificationOffsetDays.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getSavedMilestoneValues } from '../../lib/milestones/milestoneDefaults.js';
import { listPlannedMilestones } from '../../lib/milestones/milestoneLists.js';
import { deleteMilestone, saveMilestone } from '../../lib/milestones/milestoneOperations.js';
import { MILESTONE_STATES, milestoneFormSchema } from '../../lib/milestones/milestoneSchema.js';
import { LinkedDocumentField } from '../documents/LinkedDocumentField.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';
import { MilestoneDateFields } from './MilestoneDateFields.js';
import { MilestoneTypeField } from './MilestoneTypeField.js';
import { PlannedMilestoneRows } from './PlannedMilestoneRows.js';

/**
 * Edits `milestone` with `initialValues` applied, or creates one in `caseRecord` from them. It
 * offers the planned `suggestions` of the chosen type to `onSelectSuggestion(milestone, values)`.
 */
export function MilestoneForm({
  caseRecord,
  milestone,
  initialValues,
  suggestions = [],
  onSelectSuggestion,
}) {
  const { t } = useTranslation();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const reference = { id: useRecordId(milestone), caseId: caseRecord.id };
  const storedOffsetDays = useNotificationOffsetDays(reference);
  const savedValues = milestone && getSavedMilestoneValues(milestone, storedOffsetDays);
  const form = useSchemaForm(milestoneFormSchema, { ...savedValues, ...initialValues });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const plannedMilestones = listPlannedMilestones(suggestions, type);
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
        {plannedMilestones.length > 0 && (
          <FieldLayout label={t('milestones.planned.title')}>
            <PlannedMilestoneRows
              milestones={plannedMilestones}
              onSelect={(suggestion) => onSelectSuggestion(suggestion, form.getValues())}
            />
          </FieldLayout>
        )}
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
      <MilestoneDateFields control={control} savedDate={milestone?.date} />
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
