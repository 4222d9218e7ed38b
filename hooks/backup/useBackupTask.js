import { useEffect, useRef, useState } from 'react';
import { CancellationError } from '../../lib/backup/backupErrors.js';
import { UserFacingError } from '../../lib/errors/UserFacingError.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';

/**
 * Runs one `task({ signal, onProgress })` at a time, and cancels it on unmount. `percentage` is null
 * until the task reports progress. `error` is the `UserFacingError` of the last task, or null.
 */
export function useBackupTask() {
  const { logger } = useServices();
  const [percentage, setPercentage] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleFailure(failure) {
    if (failure instanceof CancellationError) {
      return;
    }
    if (!(failure instanceof UserFacingError)) {
      throw failure;
    }
    if (failure.cause !== undefined) {
      logger.logError(failure.cause);
    }
    setError(failure);
  }

  const [runTask, isRunning] = useAsyncAction(async (task) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setError(null);
    setPercentage(null);
    const onProgress = (fraction) => setPercentage(Math.floor(100 * fraction));
    await task({ signal: controller.signal, onProgress }).catch(handleFailure);
  });

  return {
    isRunning,
    percentage: isRunning ? percentage : null,
    error,
    runTask,
    cancelTask: () => controllerRef.current.abort(),
  };
}
