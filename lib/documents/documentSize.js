import sumBy from 'lodash/sumBy.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { BYTES_PER_MEGABYTE } from '../storage/storageFormat.js';

export const MAX_DOCUMENT_BYTES = 25 * BYTES_PER_MEGABYTE;

export function exceedsSizeLimit(pages) {
  return sumBy(pages, 'sizeBytes') > MAX_DOCUMENT_BYTES;
}

export function createSizeLimitError(rejectedPageCount) {
  return new UserFacingError(
    `rejectedPageCount=${rejectedPageCount} would exceed ${MAX_DOCUMENT_BYTES} bytes`,
    { messageKey: 'documents.errors.scanTooLarge', messageValues: { count: rejectedPageCount } },
  );
}
