import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickBackupFile, verifyBackup } from '../../lib/backup/openBackup.js';
import { restoreBackup } from '../../lib/backup/restoreBackup.js';
import { isActiveReminder } from '../../lib/reminders/notificationEvents.js';
import { useNotificationScheduler } from '../../providers/NotificationsProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useToast } from '../useToast.js';
import { useBackupTask } from './useBackupTask.js';

/**
 * The steps of a restore. `chooseFile` sets `file` to `{ uri, name }`, and `verifyFile` sets
 * `verification` to `{ manifest, recoveryCode }`. Both are null before their step.
 */
export function useRestore(onRestored) {
  const { t } = useTranslation();
  const services = useServices();
  const repository = useRepository();
  const scheduler = useNotificationScheduler();
  const showToast = useToast();
  const task = useBackupTask();
  const [file, setFile] = useState(null);
  const [verification, setVerification] = useState(null);
  const uri = file?.uri;

  useEffect(
    () => () => {
      if (uri !== undefined) {
        services.files.deleteTemporaryFile(uri).catch(services.logger.logError);
      }
    },
    [services, uri],
  );

  async function chooseFile(options) {
    const pickedFile = await pickBackupFile(services, options);
    if (pickedFile !== null) {
      setFile(pickedFile);
      setVerification(null);
    }
  }

  async function verifyFile(recoveryCode, options) {
    const manifest = await verifyBackup(services, { ...options, uri, recoveryCode });
    setVerification({ manifest, recoveryCode });
  }

  async function restoreFile(recoveryCode, options) {
    const result = await restoreBackup(services, repository, { ...options, uri, recoveryCode });
    setFile(null);
    showToast({
      message: t(result.isCodeAdopted ? 'backup.restore.done' : 'backup.restore.doneWithoutCode'),
    });
    onRestored();
    // A new device has not granted notification permission, so the commit scheduled nothing.
    if (verification.manifest.records.reminders.some(isActiveReminder)) {
      await scheduler.requestPermission();
    }
  }

  return {
    task,
    file,
    verification,
    chooseFile: () => task.runTask(chooseFile),
    verifyFile: (recoveryCode) => task.runTask((options) => verifyFile(recoveryCode, options)),
    restoreFile: (recoveryCode) => task.runTask((options) => restoreFile(recoveryCode, options)),
  };
}
