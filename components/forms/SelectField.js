import { useController } from 'react-hook-form';
import { Select } from '../ui/Select.js';
import { FieldLayout } from './FieldLayout.js';

/** Edits the field `name` in a sheet of options. Other props go to `Select`. */
export function SelectField({ control, name, label, hint, ...selectProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <Select
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        {...selectProps}
      />
    </FieldLayout>
  );
}
