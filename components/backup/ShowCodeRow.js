import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { revealRecoveryCode } from '../../lib/backup/storedRecoveryCode.js';
import { useServices } from '../../providers/ServicesContext.js';
import { ListRow } from '../ui/ListRow.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { RecoveryCodeCard } from './RecoveryCodeCard.js';

export function ShowCodeRow() {
  const { t } = useTranslation();
  const services = useServices();
  const [recoveryCode, setRecoveryCode] = useState(null);

  const [showCode] = useAsyncAction(async () => {
    setRecoveryCode(await revealRecoveryCode(services, t('backup.code.show')));
  });

  return (
    <>
      <ListRow
        icon="key"
        title={t('backup.code.show')}
        subtitle={t('backup.code.showHint')}
        onPress={showCode}
      />
      {recoveryCode && (
        <Sheet title={t('backup.code.label')} onClose={() => setRecoveryCode(null)}>
          <RecoveryCodeCard recoveryCode={recoveryCode} />
          <Text tone="muted">{t('backup.code.warning')}</Text>
        </Sheet>
      )}
    </>
  );
}
