import { filetypemime } from 'magic-bytes.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { MAX_DOCUMENT_BYTES } from './documentSize.js';

// PDF readers accept the PDF signature anywhere in this many leading bytes.
const HEADER_BYTE_COUNT = 1024;
const PDF_SIGNATURE = '%PDF-';
const IMAGE_MIME_TYPE_PATTERN = /^image\/(jpeg|png|webp|heif|avif|gif|bmp|tiff)$/;
// Of the HEIF brands, magic-bytes.js knows only heic and mif1. A 10-bit photo has the brand heix.
const OTHER_HEIF_BRAND_PATTERN = /^.{4}ftyp(hei[xms]|hev[cxms]|msf1)/s;

function isImageHeader(bytes, text) {
  return (
    filetypemime(bytes).some((mimeType) => IMAGE_MIME_TYPE_PATTERN.test(mimeType)) ||
    OTHER_HEIF_BRAND_PATTERN.test(text)
  );
}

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
  const headerBytes = await files.readByteRange(uri, 0, HEADER_BYTE_COUNT);
  const headerText = String.fromCharCode(...headerBytes);
  const isImage = isImageHeader(headerBytes, headerText);
  if (!isImage && !headerText.includes(PDF_SIGNATURE)) {
    throw new UserFacingError('File header has neither a PDF nor an image signature', {
      messageKey: 'documents.errors.unsupported',
    });
  }
  return { sizeBytes, isPdf: !isImage };
}
