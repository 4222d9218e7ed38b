import { PDFDocument } from '@cantoo/pdf-lib';
import { UserFacingError } from '../errors/UserFacingError.js';
import { appendDocumentPages } from './appendDocumentPages.js';
import { readStoredFile } from './documentFiles.js';
import { PDF_MIME_TYPE } from './documentSchema.js';
import { toPdfFileName } from './fileNames.js';

async function createScanPdf(files, documentRecord, onProgress) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await appendDocumentPages(files, pdf, documentRecord, { onProgress });
  return pdf.save();
}

/** Writes `documentRecord` as one temporary PDF for the share sheet, and returns its URI. */
export async function writeSharedCopy(files, documentRecord, onProgress) {
  const bytes =
    documentRecord.mime === PDF_MIME_TYPE
      ? await readStoredFile(files, documentRecord.filePath)
      : await createScanPdf(files, documentRecord, onProgress);
  try {
    return await files.writeTemporaryFile(toPdfFileName(documentRecord.name), bytes);
  } catch (cause) {
    throw new UserFacingError(`Failed to write a shared copy of length=${bytes.length}`, {
      messageKey: 'documents.errors.shareFailed',
      cause,
    });
  }
}
