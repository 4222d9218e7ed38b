import { useState } from 'react';
import { ActionSheet } from './ActionSheet.js';
import { PickerButton } from './PickerButton.js';

/**
 * Chooses one of `options`, each `{ value, label, description }`, in a sheet. `extraActions` are
 * `ActionSheet` actions that follow the options.
 */
export function OptionPicker({
  label,
  icon,
  placeholder,
  options,
  extraActions = [],
  value,
  isInvalid,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const optionActions = options.map((option) => ({
    role: 'radio',
    'aria-checked': option === selectedOption,
    title: option.label,
    subtitle: option.description,
    trailingIcon: option === selectedOption ? 'check' : null,
    onPress: () => onChange(option.value),
  }));

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={label}
          actions={[...optionActions, ...extraActions]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
