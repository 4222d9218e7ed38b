import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { getDefaultOffsetDays } from '../../lib/milestones/milestoneDefaults.js';
import { isAppointmentType } from '../../lib/milestones/milestoneSchema.js';
import { DateField, TimeField } from '../forms/DateTimeFields.js';
import { TextField } from '../forms/TextField.js';
import { RemindMeField } from '../reminders/RemindMeField.js';
import { Card } from '../ui/Card.js';

function getDateHint({ type, state, date, savedDate }, t) {
  if (state === 'done') {
    return undefined;
  }
  if (date === null) {
    return getDefaultOffsetDays(type) ? t('milestones.dateNeeded') : undefined;
  }
  return savedDate && date !== savedDate
    ? t('milestones.movedFrom', { date: formatCalendarDate(savedDate) })
    : undefined;
}

/** The date and reminder of a milestone, with the time and location of an appointment. */
export function MilestoneDateFields({ control, savedDate }) {
  const { t } = useTranslation();
  const [type, state, date, startTime] = useWatch({
    control,
    name: ['type', 'state', 'date', 'startTime'],
  });
  const { errors } = useFormState({ control, name: 'location' });
  const isAppointment = isAppointmentType(type);

  return (
    <Card>
      <DateField
        control={control}
        name="date"
        label={t('milestones.fields.date')}
        hint={getDateHint({ type, state, date, savedDate }, t)}
        isOptional
      />
      {isAppointment && (
        <TimeField
          control={control}
          name="startTime"
          label={t('milestones.fields.startTime')}
          isOptional
        />
      )}
      {(isAppointment || errors.location) && (
        <TextField
          control={control}
          name="location"
          label={t('milestones.fields.location')}
          placeholder={t('milestones.fields.locationPlaceholder')}
        />
      )}
      {state === 'planned' && (
        <RemindMeField
          control={control}
          dateName="date"
          defaultOffsetDays={getDefaultOffsetDays(type) ?? []}
          startTime={isAppointment ? startTime : null}
        />
      )}
    </Card>
  );
}
