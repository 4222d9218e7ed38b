import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form instance that `schema` validates on every change. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onChange' });
}
