import { filetypemime } from 'magic-bytes.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { BYTES_PER_MEGABYTE } from '../storage/storageFormat.js';
import { PDF_MIME_TYPE } from './documentSchema.js';

const MAX_DOCUMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
const SIGNATURE_BYTE_COUNT = 100;

/**
 * Returns `{ sizeBytes, isPdf }` for a PDF or an image, and throws for any other file. A picker's
 * size and MIME type can be missing or wrong, so both come from the file itself.
 */
export async function inspectFile(files, uri) {
  const sizeBytes = await files.getSize(uri);
  if (!sizeBytes) {
    throw new UserFacingError(`File has sizeBytes=${sizeBytes}`, {
      messageKey: 'documents.errors.empty',
    });
  }
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new UserFacingError(`sizeBytes=${sizeBytes} exceeds ${MAX_DOCUMENT_BYTES}`, {
      messageKey: 'documents.errors.tooLarge',
    });
  }
  const mimeTypes = filetypemime(await files.readByteRange(uri, 0, SIGNATURE_BYTE_COUNT));
  const isPdf = mimeTypes.includes(PDF_MIME_TYPE);
  if (!isPdf && !mimeTypes.some((mimeType) => mimeType.startsWith('image/'))) {
    throw new UserFacingError(`Unsupported file with mimeTypes=[${mimeTypes}]`, {
      messageKey: 'documents.errors.unsupported',
    });
  }
  return { sizeBytes, isPdf };
}
