import { listExistingFiles, storePageImage, storeThumbnail } from '../documents/documentFiles.js';
import { getPdfFields, getScanFields } from '../documents/fileFields.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { runWithFileRollback } from '../storage/fileRollback.js';
import { createDraft, createPage } from './scanDrafts.js';
import { convertDraftToDocument, ensureDraft, replacePage } from './scanOperations.js';

/** Stores a draft that shares the files of a saved scan. An earlier unfinished edit is kept. */
export async function openScanAsDraft({ crypto, files }, repository, documentRecord) {
  const { id, caseId, profileId, isSample } = documentRecord;
  const existingFiles = await listExistingFiles(files, documentRecord);
  if (existingFiles.length === 0) {
    throw new UserFacingError(`Document with id=${id} has no page files`, {
      messageKey: 'documents.errors.fileMissing',
    });
  }
  const pages = existingFiles.map((file) => createPage(crypto.createId(), file));
  await repository.commit(ensureDraft, createDraft({ id, caseId, profileId, isSample, pages }));
}

/** Renders `page` again from its source image, with `transform` as `{ rotation, cropRect }`. */
export function transformPage(services, repository, { draft, page, transform }) {
  const sourceUri = services.files.getUri(page.sourcePath);
  return runWithFileRollback(services.files, async (trackFile) => {
    const file = trackFile(await storePageImage(services, sourceUri, transform));
    await repository.commit(replacePage, { ...draft, page: { ...page, ...transform, ...file } });
  });
}

/**
 * Saves `draft` as a document. `details` are form values, omitted for an edit of a saved scan.
 * Like `commit(operation, input)`, it resolves to whether the change was stored.
 */
export async function saveDraftAsDocument(services, commit, { draft, details }) {
  const { id, caseId, pages, pdf } = draft;
  const thumbnail = pdf ? null : await storeThumbnail(services, pages[0].path);
  const fileFields = pdf ? getPdfFields(pdf) : getScanFields(pages, thumbnail.path);
  const values = { ...details, ...fileFields };
  const isSaved = await commit(convertDraftToDocument, { id, caseId, values });
  if (!isSaved && thumbnail) {
    await services.files.deleteFile(thumbnail.path);
  }
  return isSaved;
}
