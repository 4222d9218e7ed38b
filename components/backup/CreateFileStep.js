import { useTranslation } from 'react-i18next';
import { useCreateBackup } from '../../hooks/backup/useCreateBackup.js';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { formatFileSize } from '../../lib/backup/backupText.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { BackupContents } from './BackupContents.js';
import { ShowCodeRow } from './ShowCodeRow.js';
import { TaskScreen } from './TaskScreen.js';

function CreatedFileScreen({ backup, onShare }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const footer = (
    <>
      <Button title={t('common.done')} onPress={goBack} />
      <Button
        variant="secondary"
        icon="share"
        title={t('backup.created.share')}
        onPress={onShare}
      />
    </>
  );

  return (
    <ScrollScreen header={<StackHeader title={t('backup.title')} />} footer={footer}>
      <Banner title={t('backup.created.title')} message={t('backup.created.message')} />
      <BackupContents fileName={backup.fileName} manifest={backup.manifest}>
        <LabeledValue
          label={t('backup.contents.size')}
          value={formatFileSize(backup.sizeBytes, t)}
        />
      </BackupContents>
    </ScrollScreen>
  );
}

export function CreateFileStep({ recoveryCode }) {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  const { task, backup, startBackup, shareAgain } = useCreateBackup(recoveryCode);

  if (backup !== null) {
    return <CreatedFileScreen backup={backup} onShare={shareAgain} />;
  }
  return (
    <TaskScreen
      header={<StackHeader title={t('backup.title')} />}
      task={task}
      progressLabel={t('backup.create.progress')}
      actions={
        <Button title={t('backup.create.start')} isBusy={task.isRunning} onPress={startBackup} />
      }
    >
      <ListGroup>
        <ListRow
          icon="lock"
          title={t('backup.create.fileTitle')}
          subtitle={t('backup.create.fileMessage')}
        />
        <ListRow
          icon="share"
          title={t('backup.create.destinationTitle')}
          subtitle={t('backup.create.destinationMessage')}
        />
      </ListGroup>
      <ListGroup>
        <ShowCodeRow />
      </ListGroup>
      <Text variant="secondary" tone="muted">
        {lastBackupText}
      </Text>
    </TaskScreen>
  );
}
