import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { isPremium } = usePremium();
  const [startDeletion] = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('settings.deletion.title')}
        subtitle={t('settings.deletion.hint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deletion.question')}
          message={t('settings.deletion.message')}
          confirmTitle={t('settings.deletion.confirm')}
          onConfirm={startDeletion}
          onClose={() => setIsConfirming(false)}
        >
          {isPremium && <Text tone="muted">{t('settings.deletion.premium')}</Text>}
          <Text variant="strong">{t('common.cannotUndo')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
