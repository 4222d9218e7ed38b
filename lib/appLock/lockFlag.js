import { APP_LOCK_KEY } from '../storage/secureKeys.js';

/** An unreadable flag counts as set, so that a storage failure does not bypass the lock. */
export async function readLockFlag({ logger, secureStorage }) {
  try {
    return (await secureStorage.getItem(APP_LOCK_KEY)) !== null;
  } catch (error) {
    logger.logError(error);
    return true;
  }
}

export function writeLockFlag({ secureStorage }, isEnabled) {
  return isEnabled
    ? secureStorage.setItem(APP_LOCK_KEY, 'true')
    : secureStorage.deleteItem(APP_LOCK_KEY);
}
