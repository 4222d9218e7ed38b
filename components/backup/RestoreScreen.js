import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/backup/useRestore.js';
import { Button } from '../ui/Button.js';
import { StackHeader } from '../ui/StackHeader.js';
import { ChooseFileStep } from './ChooseFileStep.js';
import { ConfirmRestoreStep } from './ConfirmRestoreStep.js';
import { EnterCodeStep } from './EnterCodeStep.js';

/** Calls `onClose` on Back and after a restore. First launch renders it outside any route. */
export function RestoreScreen({ onClose }) {
  const { t } = useTranslation();
  const { task, file, verification, chooseFile, verifyFile, restoreFile } = useRestore(onClose);
  const header = <StackHeader title={t('backup.restore.title')} onBack={onClose} />;
  const otherFileButton = (
    <Button
      variant="link"
      title={t('backup.choose.another')}
      isDisabled={task.isRunning}
      onPress={chooseFile}
    />
  );

  if (file === null) {
    return <ChooseFileStep header={header} task={task} onChoose={chooseFile} />;
  }
  if (verification === null) {
    return (
      <EnterCodeStep header={header} task={task} fileName={file.name} onSubmit={verifyFile}>
        {otherFileButton}
      </EnterCodeStep>
    );
  }
  return (
    <ConfirmRestoreStep
      header={header}
      task={task}
      fileName={file.name}
      verification={verification}
      onRestore={restoreFile}
    >
      {otherFileButton}
    </ConfirmRestoreStep>
  );
}
