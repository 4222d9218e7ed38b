import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** A button that calls `onDelete` after the user confirms `question`. */
export function DeleteButton({ title, question, message, onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="danger" icon="trash-2" title={title} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={message ?? t('common.cannotUndo')}
          confirmTitle={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
