import { storePageImage, storePdf } from '../documents/documentFiles.js';
import { createSizeLimitError, exceedsSizeLimit } from '../documents/documentSize.js';
import { toDocumentName } from '../documents/fileNames.js';
import { inspectFile } from '../documents/inspectFile.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { runWithFileRollback } from '../storage/fileRollback.js';
import { createPage, insertPages, isDraftEmpty } from './scanDrafts.js';
import { endCapture } from './scanOperations.js';

/** Returns the new pages that fit in `draft`. It decodes one image at a time, to limit memory. */
async function storePages(services, { draft, pickedFiles, onProgress }, trackFile) {
  const newPages = [];
  for (const [index, { uri }] of pickedFiles.entries()) {
    onProgress?.({ pageNumber: index + 1, pageCount: pickedFiles.length });
    const file = trackFile(await storePageImage(services, uri));
    const page = createPage(services.crypto.createId(), file);
    const pages = insertPages(
      draft.pages,
      [...newPages, page],
      draft.pendingCapture.replacedPageId,
    );
    if (exceedsSizeLimit(pages)) {
      await services.files.deleteFile(page.path);
      break;
    }
    newPages.push(page);
  }
  return newPages;
}

/** Returns `{ content, rejectedPageCount }`, where `content` holds the changed draft fields. */
async function storeContent(services, request, trackFile) {
  const { draft, pickedFiles } = request;
  const inspections = await Promise.all(
    pickedFiles.map(({ uri }) => inspectFile(services.files, uri)),
  );
  if (inspections.every(({ isPdf }) => !isPdf)) {
    const newPages = await storePages(services, request, trackFile);
    return {
      content: { pages: insertPages(draft.pages, newPages, draft.pendingCapture.replacedPageId) },
      rejectedPageCount: pickedFiles.length - newPages.length,
    };
  }
  if (!isDraftEmpty(draft) || pickedFiles.length > 1) {
    throw new UserFacingError(`Cannot combine a PDF with other pages in draft id=${draft.id}`, {
      messageKey: 'documents.errors.pdfAsPage',
    });
  }
  const pdf = trackFile(await storePdf(services, pickedFiles[0].uri));
  return { content: { pdf }, rejectedPageCount: 0 };
}

/**
 * Adds `pickedFiles` to `draft` and ends its pending capture. `request` is
 * `{ draft, pickedFiles, onProgress }`. Pages past the size limit are rejected after the others
 * are added; after any other failure, nothing is added. The picked files are always deleted.
 */
export async function importFiles(services, repository, request) {
  const { files } = services;
  const { draft, pickedFiles, onProgress } = request;
  const suggestedName = draft.suggestedName || toDocumentName(pickedFiles[0].name ?? '');

  async function storeAndCommit(trackFile) {
    const { content, rejectedPageCount } = await storeContent(services, request, trackFile);
    await repository.commit(endCapture, { ...draft, content: { ...content, suggestedName } });
    return rejectedPageCount;
  }

  try {
    onProgress?.({ pageNumber: 1, pageCount: pickedFiles.length });
    const rejectedPageCount = await runWithFileRollback(files, storeAndCommit);
    if (rejectedPageCount > 0) {
      throw createSizeLimitError(rejectedPageCount);
    }
  } finally {
    await Promise.all(pickedFiles.map(({ uri }) => files.deleteTemporaryFile(uri)));
  }
}
