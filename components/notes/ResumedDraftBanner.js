import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

export function ResumedDraftBanner({ onDiscard }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        icon="edit-3"
        message={t('notes.draft.resumed')}
        action={{ title: t('notes.draft.discard'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('notes.draft.discardQuestion')}
          message={t('notes.draft.discardMessage')}
          confirmTitle={t('common.discard')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
