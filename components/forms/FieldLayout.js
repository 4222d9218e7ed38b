import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { translateValidationMessage } from '../../lib/storage/fieldSchemas.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** A `label` above a control, and below it the validation `error` or else the `hint`. */
export function FieldLayout({ label, error, hint, hintTone = 'muted', children }) {
  const { t } = useTranslation();
  const errorText = error && translateValidationMessage(error.message, t);

  useEffect(() => {
    if (errorText) {
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  }, [errorText]);

  return (
    <Column gap="xs">
      {label && <Text variant="secondaryStrong">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="secondary" tone="danger">
          {errorText}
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
