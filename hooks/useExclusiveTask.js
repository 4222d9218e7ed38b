import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * `runTask(task)` calls the async `task(setProgress)` and shows its failure. A call is ignored
 * while any other task of this hook runs. `progress` is null until the task sets it.
 */
export function useExclusiveTask() {
  const [progress, setProgress] = useState(null);
  const [runTask, isRunning] = useAsyncAction((task) =>
    task(setProgress).finally(() => setProgress(null)),
  );
  return { isRunning, progress, runTask };
}
