import { UserFacingError } from '../errors/UserFacingError.js';

export class CancellationError extends Error {}

/** React Native's AbortSignal lacks the method of this name. `signal` may be undefined. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new CancellationError('The signal was aborted');
  }
}

/** `reason` selects the message that the user sees. */
export function createBackupError(reason, message, cause) {
  return new UserFacingError(message, { messageKey: `backup.errors.${reason}`, cause });
}

/** Returns a rejection handler that throws the backup error for `reason`. */
export function rethrowAs(reason, message) {
  return (cause) => {
    throw createBackupError(reason, message, cause);
  };
}
