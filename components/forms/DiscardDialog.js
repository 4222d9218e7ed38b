import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmTitle={t('forms.discard.confirm')}
      cancelTitle={t('forms.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
