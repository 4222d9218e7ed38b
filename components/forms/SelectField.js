import { useController } from 'react-hook-form';
import { OptionPicker } from '../ui/OptionPicker.js';
import { FieldLayout } from './FieldLayout.js';

/** Edits the field `name` in a sheet of options. Other props go to `OptionPicker`. */
export function SelectField({ control, name, label, hint, ...selectProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <OptionPicker
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        {...selectProps}
      />
    </FieldLayout>
  );
}
