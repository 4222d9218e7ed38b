import { useEffect, useState } from 'react';
import { readOrCreateStoredCode, storeConfirmedCode } from '../../lib/backup/storedRecoveryCode.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';

/** Loads this device's `{ recoveryCode, isConfirmed }`; `storedCode` is null until then. */
export function useStoredCode() {
  const services = useServices();
  const [storedCode, setStoredCode] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    readOrCreateStoredCode(services).then(setStoredCode, (error) => {
      services.logger.logError(error);
      setHasFailed(true);
    });
  }, [services]);

  const [confirmCode] = useAsyncAction(async (recoveryCode) => {
    setStoredCode(await storeConfirmedCode(services, recoveryCode));
  });

  return { storedCode, hasFailed, confirmCode };
}
