import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../ui/Button.js';
import { layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** Validates `form` and calls `onSubmit` with the schema's output. It ignores a second tap. */
export function SubmitButton({ form, title, onSubmit }) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control: form.control });
  const [submitForm, isSubmitting] = useAsyncAction(form.handleSubmit(onSubmit));
  const hasErrors = Object.keys(errors).length > 0;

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
        onPress={submitForm}
      />
    </>
  );
}
