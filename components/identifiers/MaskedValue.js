import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorReporter } from '../../hooks/useErrorReporter.js';
import { useToast } from '../../hooks/useToast.js';
import { useServices } from '../../providers/ServicesContext.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { RoundButton } from '../ui/RoundButton.js';

/** Shows `maskedValue`, with buttons that reveal and copy `value`. */
export function MaskedValue({ label, value, maskedValue }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [isRevealed, setIsRevealed] = useState(false);

  async function copyValue() {
    await clipboard.copyText(value);
    showToast({ message: t('identifiers.copied', { label }), tone: 'success' });
  }

  return (
    <LabeledValue label={label} value={isRevealed ? value : maskedValue}>
      <RoundButton
        variant="plain"
        icon={isRevealed ? 'eye-off' : 'eye'}
        label={t(isRevealed ? 'identifiers.hide' : 'identifiers.show', { label })}
        onPress={() => setIsRevealed(!isRevealed)}
      />
      <RoundButton
        variant="plain"
        icon="copy"
        label={t('identifiers.copy', { label })}
        onPress={() => copyValue().catch(reportError)}
      />
    </LabeledValue>
  );
}
