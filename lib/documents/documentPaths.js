export const DOCUMENT_DIRECTORY = 'documents';

/** Returns a new path, relative to the storage directory. Stored files are never overwritten. */
export function createDocumentPath(crypto, extension) {
  return `${DOCUMENT_DIRECTORY}/${crypto.createId()}.${extension}`;
}

export function listDocumentPaths({ filePath, thumbnailPath, pagePaths }) {
  return [...new Set([filePath, thumbnailPath, ...pagePaths])].filter((path) => path !== null);
}
