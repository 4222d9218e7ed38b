import throttle from 'lodash/throttle.js';
import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns `runThrottledTask(task)`, which ignores the second tap of a double tap. A list shares
 * one guard: completing a row moves it, so the second tap would land on another row.
 */
export function useDoubleTapGuard() {
  const [runThrottledTask] = useState(() =>
    throttle((task) => task(), DOUBLE_TAP_INTERVAL_MS, { trailing: false }),
  );
  return runThrottledTask;
}
