import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, formatClockTime } from '../../lib/dates/dateText.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DateTimePicker } from '../ui/DateTimePicker.js';
import { PickerButton } from '../ui/PickerButton.js';
import { FieldLayout } from './FieldLayout.js';

function PickerField({
  control,
  name,
  label,
  hint,
  isOptional,
  dependentNames,
  maxDate,
  mode,
  icon,
  placeholder,
  fallbackValue,
  formatValue,
}) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={field.value ? formatValue(field.value) : undefined}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          initialValue={field.value ?? fallbackValue}
          maxDate={maxDate}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

/** Edits a `YYYY-MM-DD` value. A change also validates the fields in `dependentNames`. */
export function DateField(props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <PickerField
      mode="date"
      icon="calendar"
      placeholder={t('forms.chooseDate')}
      fallbackValue={today}
      formatValue={formatCalendarDate}
      {...props}
    />
  );
}

/** Edits an `HH:mm` value. */
export function TimeField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      mode="time"
      icon="clock"
      placeholder={t('forms.chooseTime')}
      fallbackValue="09:00"
      formatValue={formatClockTime}
      {...props}
    />
  );
}
