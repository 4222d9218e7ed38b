import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorReporter } from '../../hooks/useErrorReporter.js';
import { Button } from '../ui/Button.js';
import { layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** Validates `form` and calls `onSubmit` with the schema's output. It ignores a second tap. */
export function SubmitButton({ form, title, onSubmit }) {
  const { t } = useTranslation();
  const reportError = useErrorReporter();
  const { errors, isSubmitting, submitCount } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);
  const hasErrors = Object.keys(errors).length > 0;

  // A second tap can arrive before the render that disables the button.
  async function submitOnce() {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await form.handleSubmit(onSubmit)().catch(reportError);
      isSubmittingRef.current = false;
    }
  }

  return (
    <>
      {hasErrors && submitCount > 0 && (
        <Text variant="secondary" tone="danger" style={layoutStyles.centeredText}>
          {t('forms.fixErrors')}
        </Text>
      )}
      <Button
        title={title ?? t('common.save')}
        isDisabled={hasErrors}
        isBusy={isSubmitting}
        onPress={submitOnce}
      />
    </>
  );
}
