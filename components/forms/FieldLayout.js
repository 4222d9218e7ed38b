import { useTranslation } from 'react-i18next';
import { translateValidationMessage } from '../../lib/storage/fieldSchemas.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** A `label` above a control, and below it the validation `error` or else the `hint`. */
export function FieldLayout({ label, error, hint, hintTone = 'muted', children }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {label && <Text variant="secondaryStrong">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
          {translateValidationMessage(error.message, t)}
        </Text>
      )}
      {!error && hint && (
        <Text variant="secondary" tone={hintTone}>
          {hint}
        </Text>
      )}
    </Column>
  );
}
