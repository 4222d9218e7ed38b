import { useController } from 'react-hook-form';
import { ChipGroup } from '../ui/ChipGroup.js';
import { FieldLayout } from './FieldLayout.js';

/** Chooses one of a few `options`, each `{ value, label }`. */
export function ChoiceField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} error={fieldState.error} hint={hint}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldLayout>
  );
}
