import uniqBy from 'lodash/uniqBy.js';
import pTimeout from 'p-timeout';
import { toPdfFileName } from '../documents/fileNames.js';
import { loadPdf } from '../documents/pdfParsing.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { appendAttachments, assertAttachmentSize } from './attachments.js';
import { renderExportHtml } from './exportHtml.js';
import { stampFooters } from './pageFooters.js';

// expo-print never settles if the process of its web view dies.
const PRINT_TIMEOUT = { milliseconds: 60_000 };

async function printSummary({ files, printing }, model) {
  const uri = await pTimeout(printing.printHtml(renderExportHtml(model)), PRINT_TIMEOUT);
  try {
    return await loadPdf(await files.readBytes(uri));
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}

async function createPdfBytes(services, model, t) {
  const attachmentRows = uniqBy(
    model.blocks.filter((block) => block.attachment !== undefined),
    (row) => row.attachment.id,
  );
  assertAttachmentSize(attachmentRows);

  const pdf = await printSummary(services, model);
  const attachmentLabelByPageIndex = await appendAttachments(services.files, pdf, attachmentRows);
  await stampFooters(pdf, attachmentLabelByPageIndex, t);
  pdf.setTitle(model.title);
  pdf.setCreator(t('common.appName'));
  return pdf.save();
}

/** Writes the result of `createExportModel` as a temporary PDF, and returns its URI. */
export async function writeExportPdf(services, model, t) {
  try {
    const bytes = await createPdfBytes(services, model, t);
    return await services.files.writeTemporaryFile(toPdfFileName(model.title), bytes);
  } catch (cause) {
    if (cause instanceof UserFacingError) {
      throw cause;
    }
    throw new UserFacingError(`Failed to write a PDF of blockCount=${model.blocks.length}`, {
      messageKey: 'export.errors.failed',
      cause,
    });
  }
}
