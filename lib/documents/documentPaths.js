export const DOCUMENT_DIRECTORY = 'documents';

/** Returns a new path, relative to the storage directory. Stored files are never overwritten. */
export function createDocumentPath(crypto, extension) {
  return `${DOCUMENT_DIRECTORY}/${crypto.createId()}.${extension}`;
}

export function listDocumentPaths({ filePath, thumbnailPath, pagePaths }) {
  return [...new Set([filePath, thumbnailPath, ...pagePaths])].filter((path) => path !== null);
}

/** Returns the pages of a scan, or the one file of a PDF. */
export function listContentPaths({ filePath, pagePaths }) {
  return pagePaths.length > 0 ? pagePaths : [filePath];
}

export function listDraftPaths({ draftType, pages, pdf }) {
  if (draftType !== 'scan') {
    return [];
  }
  return pdf ? [pdf.path] : [...new Set(pages.flatMap((page) => [page.sourcePath, page.path]))];
}

/** Returns each path that the arrays `documents` and `drafts` reference, once. */
export function listReferencedPaths({ documents, drafts }) {
  // A draft that edits a saved scan references the pages of that scan.
  return [...new Set([...documents.flatMap(listDocumentPaths), ...drafts.flatMap(listDraftPaths)])];
}
