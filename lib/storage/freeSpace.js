import { UserFacingError } from '../errors/UserFacingError.js';
import { BYTES_PER_MEGABYTE } from './storageFormat.js';

// Leaves room for temporary copies and for the commit that follows the files.
const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;

export async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new UserFacingError(
      `freeBytes=${freeBytes} is too low for requiredBytes=${requiredBytes}`,
      { messageKey: 'errors.lowStorage' },
    );
  }
}
