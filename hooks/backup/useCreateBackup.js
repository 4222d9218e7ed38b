import pTimeout from 'p-timeout';
import { useState } from 'react';
import { createBackup, shareBackup } from '../../lib/backup/createBackup.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useBackupTask } from './useBackupTask.js';

// Long enough for the share sheet to cover the button. On iOS its promise may never settle.
const SHEET_OPENING_TIMEOUT = { milliseconds: 1500, message: false };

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
    return pTimeout(shareBackup(services, file).catch(handleShareFailure), SHEET_OPENING_TIMEOUT);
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
