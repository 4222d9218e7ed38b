import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getDefaultOffsetDays,
  hasDefaultOffsetDays,
} from '../../lib/milestones/milestoneDefaults.js';
import { MILESTONE_TYPES } from '../../lib/milestones/milestoneSchema.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { ChipGroup } from '../ui/ChipGroup.js';

/** Edits `type`. The reminder follows the type's default unless the user has changed it. */
export function MilestoneTypeField({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });
  const label = t('milestones.fields.type');
  const options = MILESTONE_TYPES.map((value) => ({ value, label: t(`agenda.types.${value}`) }));

  function changeType(type) {
    const offsetDays = form.getValues('notificationOffsetDays');
    if (type !== field.value && hasDefaultOffsetDays(field.value, offsetDays)) {
      form.setValue('notificationOffsetDays', getDefaultOffsetDays(type));
    }
    field.onChange(type);
  }

  return (
    <FieldLayout label={label} hint={t(`milestones.typeHints.${field.value}`)}>
      <ChipGroup label={label} options={options} value={field.value} onChange={changeType} />
    </FieldLayout>
  );
}
