import { useRef, useState } from 'react';
import { useErrorReporter } from './useErrorReporter.js';

/**
 * Returns `[runAction, isRunning]` for the async function `action`. `runAction` ignores a call
 * while one is in progress, and shows a failure to the user.
 */
export function useAsyncAction(action) {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    await action(...args).catch(reportError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
