import { clip, endPath, pushGraphicsState, rectangle } from '@cantoo/pdf-lib';
import sumBy from 'lodash/sumBy.js';
import { appendDocumentPages } from '../documents/appendDocumentPages.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { BYTES_PER_MEGABYTE } from '../storage/storageFormat.js';

// pdf-lib holds every attachment in memory.
const MAX_ATTACHMENT_MEGABYTES = 50;
const CONTENT_SCALE = 0.88;

/** `rows` are the blocks that have an `attachment`. */
export function assertAttachmentSize(rows) {
  const sizeBytes = sumBy(rows, (row) => row.attachment.sizeBytes);
  if (sizeBytes > MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(`sizeBytes=${sizeBytes} exceeds ${MAX_ATTACHMENT_MEGABYTES} MB`, {
      messageKey: 'export.errors.attachmentsTooLarge',
      messageValues: { limit: MAX_ATTACHMENT_MEGABYTES },
    });
  }
}

/** Shrinks the content of `page` toward its center, so that the footer covers none of it. */
function addPageMargin(page) {
  const { x, y, width, height } = page.getCropBox();
  const marginRatio = (1 - CONTENT_SCALE) / 2;
  const left = x * CONTENT_SCALE - width * marginRatio;
  const bottom = y * CONTENT_SCALE - height * marginRatio;

  // The clip keeps content outside the original crop box from appearing in the margin.
  const { context } = page.doc;
  const clipOperators = [pushGraphicsState(), rectangle(x, y, width, height), clip(), endPath()];
  page.node.normalize();
  page.node.wrapContentStreams(
    context.register(context.contentStream(clipOperators)),
    context.getPopGraphicsStateContentStream(),
  );
  page.scaleContent(CONTENT_SCALE, CONTENT_SCALE);
  page.scaleAnnotations(CONTENT_SCALE, CONTENT_SCALE);
  page.setMediaBox(left, bottom, width, height);
  page.setCropBox(left, bottom, width, height);
  // Starts a content stream to which the scale does not apply.
  page.resetPosition();
}

async function appendAttachment(files, pdf, documentRecord) {
  try {
    await appendDocumentPages(files, pdf, documentRecord, { marginPoints: 0 });
  } catch (cause) {
    throw new UserFacingError(`Failed to attach the document with id=${documentRecord.id}`, {
      messageKey: 'export.errors.attachmentFailed',
      messageValues: { name: documentRecord.name },
      cause,
    });
  }
}

/** Appends the `attachment` of each of `rows`, and returns a map of page index to row `status`. */
export async function appendAttachments(files, pdf, rows) {
  const labelByPageIndex = new Map();
  for (const { attachment, status } of rows) {
    const startIndex = pdf.getPageCount();
    await appendAttachment(files, pdf, attachment);
    for (let index = startIndex; index < pdf.getPageCount(); index += 1) {
      addPageMargin(pdf.getPage(index));
      labelByPageIndex.set(index, status);
    }
  }
  return labelByPageIndex;
}
