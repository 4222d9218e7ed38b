import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { UserFacingError } from '../errors/UserFacingError.js';
import { BYTES_PER_MEGABYTE } from '../storage/storageFormat.js';
import { UNKNOWN_PAGE_COUNT } from './pageCount.js';

const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fast, updateMetadata: false };
// pdf-lib scans a stream with an indirect length byte by byte: over 1 s per MB without a JIT.
const MAX_COUNTED_BYTES = 4 * BYTES_PER_MEGABYTE;
// PDF readers accept the end-of-file marker anywhere in this many trailing bytes.
const TRAILER_BYTE_COUNT = 1024;
const END_OF_FILE_MARKER = '%%EOF';

/** Returns a `PDFDocument`, or null if the PDF needs a password. */
export async function loadPdf(bytes) {
  try {
    // Government forms are encrypted with an empty user password.
    return await PDFDocument.load(bytes, { ...LOAD_OPTIONS, password: '' });
  } catch (error) {
    const pdf = await PDFDocument.load(bytes, { ...LOAD_OPTIONS, ignoreEncryption: true });
    if (pdf.isEncrypted) {
      return null;
    }
    throw error;
  }
}

function hasEndOfFileMarker(bytes) {
  return String.fromCharCode(...bytes.subarray(-TRAILER_BYTE_COUNT)).includes(END_OF_FILE_MARKER);
}

/**
 * Returns the page count, null if the PDF needs a password, or `UNKNOWN_PAGE_COUNT`. A native viewer
 * opens files that pdf-lib cannot parse, so a parse failure throws only for a truncated file.
 */
export async function countPdfPages(bytes) {
  if (bytes.length > MAX_COUNTED_BYTES && hasEndOfFileMarker(bytes)) {
    return UNKNOWN_PAGE_COUNT;
  }
  try {
    const pdf = await loadPdf(bytes);
    return pdf === null ? null : pdf.getPageCount();
  } catch (cause) {
    if (hasEndOfFileMarker(bytes)) {
      return UNKNOWN_PAGE_COUNT;
    }
    throw new UserFacingError(`PDF of length=${bytes.length} has no end-of-file marker`, {
      messageKey: 'documents.errors.damagedPdf',
      cause,
    });
  }
}
