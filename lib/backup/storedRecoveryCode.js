// The stored value is `{ recoveryCode, isConfirmed }`. It is written before the code is first shown,
// so that a user who copies it and leaves without confirming gets the same code on returning.
import { RECOVERY_CODE_KEY } from '../storage/secureKeys.js';
import { createBackupError } from './backupErrors.js';
import { generateRecoveryCode } from './recoveryCode.js';

/** Returns null when this device has no code. */
export async function readStoredCode({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(RECOVERY_CODE_KEY));
}

async function writeStoredCode({ secureStorage }, storedCode) {
  await secureStorage.setItem(RECOVERY_CODE_KEY, JSON.stringify(storedCode));
  return storedCode;
}

export async function readOrCreateStoredCode(services) {
  const storedCode = await readStoredCode(services);
  if (storedCode !== null) {
    return storedCode;
  }
  const recoveryCode = generateRecoveryCode(services.crypto);
  return writeStoredCode(services, { recoveryCode, isConfirmed: false });
}

export function storeConfirmedCode(services, recoveryCode) {
  return writeStoredCode(services, { recoveryCode, isConfirmed: true });
}

/** Returns the code after device authentication, which a device without a screen lock skips. */
export async function revealRecoveryCode(services, promptMessage) {
  const { deviceAuthentication } = services;
  const storedCode = await readStoredCode(services);
  if (storedCode === null) {
    throw createBackupError('noCode', 'No recovery code is stored');
  }
  const isEnrolled = await deviceAuthentication.isEnrolled();
  if (isEnrolled && !(await deviceAuthentication.authenticateUser(promptMessage))) {
    throw createBackupError('notAuthenticated', 'Device authentication did not succeed');
  }
  return storedCode.recoveryCode;
}
