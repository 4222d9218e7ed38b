// `records` maps a collection name to an array of records, as in a manifest.
import memoize from 'lodash/memoize.js';
import { createDocumentPath } from '../documents/documentPaths.js';

function renameDocumentPaths(documentRecord, getNewPath) {
  const { filePath, pagePaths, thumbnailPath } = documentRecord;
  return {
    ...documentRecord,
    filePath: getNewPath(filePath),
    pagePaths: pagePaths.map(getNewPath),
    thumbnailPath: thumbnailPath && getNewPath(thumbnailPath),
  };
}

function renameDraftPaths(draft, getNewPath) {
  if (draft.draftType !== 'scan') {
    return draft;
  }
  const pages = draft.pages.map((page) => ({
    ...page,
    sourcePath: getNewPath(page.sourcePath),
    path: getNewPath(page.path),
  }));
  return { ...draft, pages, pdf: draft.pdf && { ...draft.pdf, path: getNewPath(draft.pdf.path) } };
}

/** Returns `getNewPath(path)`, which gives each path one new, unique replacement. */
export function createPathRenamer(crypto) {
  return memoize((path) => createDocumentPath(crypto, path.split('.').at(-1)));
}

export function renameRecordPaths(records, getNewPath) {
  return {
    ...records,
    documents: records.documents.map((record) => renameDocumentPaths(record, getNewPath)),
    drafts: records.drafts.map((draft) => renameDraftPaths(draft, getNewPath)),
  };
}
