import { useController } from 'react-hook-form';
import { TextInput } from '../ui/TextInput.js';
import { FieldLayout } from './FieldLayout.js';

// There is no `maxLength`, which would cut pasted text silently; the schema reports the limit.
export function TextField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <TextInput
        ref={ref}
        label={label}
        value={value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldLayout>
  );
}
