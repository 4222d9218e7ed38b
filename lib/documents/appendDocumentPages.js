import { PageSizes } from '@cantoo/pdf-lib';
import { UserFacingError } from '../errors/UserFacingError.js';
import { readStoredFile } from './documentFiles.js';
import { PDF_MIME_TYPE } from './documentSchema.js';
import { loadPdf } from './pdfParsing.js';

// Most printers cannot print within a quarter of an inch of the edge.
const DEFAULT_MARGIN_POINTS = 18;

async function appendJpegPage(pdf, bytes, marginPoints) {
  const image = await pdf.embedJpg(bytes);
  const [pageWidth, pageHeight] = PageSizes.Letter;
  const size = image.scaleToFit(pageWidth - 2 * marginPoints, pageHeight - 2 * marginPoints);
  pdf.addPage(PageSizes.Letter).drawImage(image, {
    ...size,
    x: (pageWidth - size.width) / 2,
    y: (pageHeight - size.height) / 2,
  });
}

async function appendPdfPages(pdf, bytes, { id, name }) {
  const sourcePdf = await loadPdf(bytes);
  if (sourcePdf === null) {
    throw new UserFacingError(`Document with id=${id} requires a password`, {
      messageKey: 'documents.errors.lockedPdf',
      messageValues: { name },
    });
  }
  const pages = await pdf.copyPages(sourcePdf, sourcePdf.getPageIndices());
  pages.forEach((page) => pdf.addPage(page));
}

/**
 * Appends the pages of `documentRecord` to the `PDFDocument` `pdf`. Each JPEG of a scan is embedded
 * unchanged on a US Letter page, after a call of `onProgress({ pageNumber, pageCount })`.
 */
export async function appendDocumentPages(files, pdf, documentRecord, options = {}) {
  const { marginPoints = DEFAULT_MARGIN_POINTS, onProgress } = options;
  const { mime, filePath, pagePaths } = documentRecord;
  if (mime === PDF_MIME_TYPE) {
    await appendPdfPages(pdf, await readStoredFile(files, filePath), documentRecord);
    return;
  }
  for (const [index, path] of pagePaths.entries()) {
    onProgress?.({ pageNumber: index + 1, pageCount: pagePaths.length });
    await appendJpegPage(pdf, await readStoredFile(files, path), marginPoints);
  }
}
