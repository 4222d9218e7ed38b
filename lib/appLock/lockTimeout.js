import { millisecondsInMinute } from 'date-fns/constants';

export const LOCK_TIMEOUT_MINUTES = 2;

const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * millisecondsInMinute;
// Automatic time synchronization can move the wall clock back slightly.
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export function readClocks(clock) {
  return { wallMs: clock.getCurrentInstant().getTime(), monotonicMs: clock.getMonotonicMs() };
}

/**
 * `start` and `end` are results of `readClocks`. Neither clock is enough alone: the user can set
 * the wall clock back, and the monotonic clock can pause while the device is asleep.
 */
export function hasLockTimedOut(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = monotonicElapsedMs - wallElapsedMs > CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
