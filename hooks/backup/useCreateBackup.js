import { useState } from 'react';
import { createBackup, shareBackup } from '../../lib/backup/createBackup.js';
import { waitForShareSheet } from '../../lib/sharing/waitForShareSheet.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useBackupTask } from './useBackupTask.js';

/** `backup` is the last result of `createBackup`, or null. */
export function useCreateBackup(recoveryCode) {
  const services = useServices();
  const repository = useRepository();
  const reportError = useErrorReporter();
  const task = useBackupTask();
  const [backup, setBackup] = useState(null);

  function handleShareFailure(error) {
    if (error.messageKey === 'backup.errors.expired') {
      setBackup(null);
    }
    reportError(error);
  }

  function openShareSheet(file) {
    return waitForShareSheet(shareBackup(services, file).catch(handleShareFailure));
  }

  async function createAndShare(options) {
    const newBackup = await createBackup(services, repository, { ...options, recoveryCode });
    setBackup(newBackup);
    await openShareSheet(newBackup);
  }

  return {
    task,
    backup,
    startBackup: () => task.runTask(createAndShare),
    shareAgain: () => task.runTask(() => openShareSheet(backup)),
  };
}
