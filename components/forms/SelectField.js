import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActionSheet } from '../ui/ActionSheet.js';
import { PickerButton } from '../ui/PickerButton.js';
import { FieldLayout } from './FieldLayout.js';

/**
 * Chooses one of `options`, each `{ value, label, description }`, in a sheet. `extraActions` are
 * `ActionSheet` actions that follow the options.
 */
export function SelectField({
  control,
  name,
  label,
  hint,
  icon,
  placeholder,
  options,
  extraActions = [],
}) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const optionActions = options.map((option) => ({
    role: 'radio',
    'aria-checked': option === selectedOption,
    title: option.label,
    subtitle: option.description,
    trailingIcon: option === selectedOption ? 'check' : null,
    onPress: () => field.onChange(option.value),
  }));

  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={label}
          actions={[...optionActions, ...extraActions]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}
