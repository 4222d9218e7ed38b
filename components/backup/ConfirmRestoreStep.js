import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useRecords.js';
import { collectBackupRecords } from '../../lib/backup/backupRecords.js';
import { formatRecordCounts } from '../../lib/backup/backupText.js';
import { formatTimestamp } from '../../lib/dates/dateText.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { Text } from '../ui/Text.js';
import { BackupContents } from './BackupContents.js';
import { TaskScreen } from './TaskScreen.js';

export function ConfirmRestoreStep({ header, task, fileName, verification, onRestore, children }) {
  const { t } = useTranslation();
  const repository = useRepository();
  const { lastBackupAt } = useSettings();
  const [replacedCounts, setReplacedCounts] = useState(null);
  const { manifest, recoveryCode } = verification;
  const hasNewerBackup = lastBackupAt !== null && lastBackupAt > manifest.createdAt;

  function requestRestore() {
    const counts = formatRecordCounts(collectBackupRecords(repository.store.getState()), t);
    if (counts === '') {
      onRestore(recoveryCode);
    } else {
      setReplacedCounts(counts);
    }
  }

  return (
    <TaskScreen
      header={header}
      task={task}
      progressLabel={t('backup.restore.progress')}
      actions={
        <Button
          title={t('backup.restore.start')}
          isBusy={task.isRunning}
          onPress={requestRestore}
        />
      }
    >
      <Banner tone="success" icon="check-circle" title={t('backup.verify.done')} />
      {hasNewerBackup && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('backup.restore.olderTitle')}
          message={t('backup.restore.olderMessage', { dateTime: formatTimestamp(lastBackupAt) })}
        />
      )}
      <BackupContents fileName={fileName} manifest={manifest} />
      <Text variant="secondary" tone="muted">
        {t('backup.restore.effects')}
      </Text>
      {children}
      {replacedCounts && (
        <ConfirmDialog
          title={t('backup.replace.title')}
          message={t('backup.replace.message', { counts: replacedCounts })}
          confirmTitle={t('backup.replace.confirm')}
          onConfirm={() => onRestore(recoveryCode)}
          onClose={() => setReplacedCounts(null)}
        />
      )}
    </TaskScreen>
  );
}
