import isEqual from 'lodash/isEqual.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../providers/ServicesContext.js';

export const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `writeValues(values)` after a pause in the changes to `values`, and when the app leaves the
 * foreground. `writeValues` resolves to whether it stored them. `flushChanges` calls it at once.
 */
export function useAutosave(values, writeValues) {
  const { appState } = useServices();
  const [writtenValues, setWrittenValues] = useState(values);
  const hasPendingChanges = !isEqual(values, writtenValues);

  async function flushChanges() {
    const isStored = await writeValues(values);
    if (isStored) {
      setWrittenValues(values);
    }
    return isStored;
  }

  const flushLatestChanges = useEffectEvent(flushChanges);

  useEffect(() => {
    if (!hasPendingChanges) {
      return undefined;
    }
    const timeoutId = setTimeout(() => flushLatestChanges(), AUTOSAVE_DELAY_MS);
    // Timers do not run in the background, where the system may end the process.
    const unsubscribe = appState.subscribeToStatus(() => flushLatestChanges());
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, hasPendingChanges, values]);

  return { hasPendingChanges, flushChanges };
}
