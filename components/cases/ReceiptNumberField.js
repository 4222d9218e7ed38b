import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseReceiptNumber } from '../../lib/identifiers/receiptNumber.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { TextInput } from '../ui/TextInput.js';

const HINT_BY_STATUS = {
  empty: { messageKey: 'cases.receipt.format', tone: 'muted' },
  invalid: { messageKey: 'cases.receipt.format', tone: 'muted' },
  valid: { messageKey: 'cases.receipt.valid', tone: 'success' },
  unknownPrefix: { messageKey: 'cases.receipt.unknownPrefix', tone: 'warning' },
};

export function ReceiptNumberField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'receiptNumber' });
  const { ref, value, onChange } = field;
  const text = value ?? '';
  const receiptNumber = parseReceiptNumber(text);
  const hint = HINT_BY_STATUS[receiptNumber.status];

  // Replacing the text moves the cursor to the end, so any other edit is normalized on blur.
  function handleChangeText(nextText) {
    const isCursorAtEnd = nextText.startsWith(text);
    const normalizedText = parseReceiptNumber(nextText).value ?? nextText;
    onChange(isCursorAtEnd ? normalizedText : nextText);
  }

  return (
    <FieldLayout
      label={t('cases.fields.receiptNumber')}
      error={fieldState.error}
      hint={t(hint.messageKey)}
      hintTone={hint.tone}
    >
      <TextInput
        ref={ref}
        label={t('cases.fields.receiptNumber')}
        value={text}
        isInvalid={fieldState.invalid}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleChangeText}
        onBlur={() => onChange(receiptNumber.value ?? value)}
      />
    </FieldLayout>
  );
}
