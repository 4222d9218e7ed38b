import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { UserFacingError } from '../errors/UserFacingError.js';

const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fast, updateMetadata: false };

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

/** Returns null if the PDF needs a password. */
export async function countPdfPages(bytes) {
  try {
    const pdf = await loadPdf(bytes);
    return pdf === null ? null : pdf.getPageCount();
  } catch (cause) {
    throw new UserFacingError(`Failed to parse a PDF of length=${bytes.length}`, {
      messageKey: 'documents.errors.damagedPdf',
      cause,
    });
  }
}
