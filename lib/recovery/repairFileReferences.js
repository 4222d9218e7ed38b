// `sizeByPath` is a Map with the size in bytes of every stored document file.
import { listContentPaths, listDocumentPaths } from '../documents/documentPaths.js';
import { getScanFields } from '../documents/fileFields.js';
import { isDraftEmpty, listScanDrafts } from '../scans/scanDrafts.js';
import { putRecord, removeRecord } from '../storage/changeSet.js';
import { listRecords } from '../storage/selectors.js';

function repairDocument(documentRecord, sizeByPath) {
  const contentPaths = listContentPaths(documentRecord).filter((path) => sizeByPath.has(path));
  if (contentPaths.length === 0) {
    return removeRecord('documents', documentRecord);
  }
  if (documentRecord.pagePaths.length === 0) {
    return putRecord('documents', { ...documentRecord, thumbnailPath: null });
  }
  const pages = contentPaths.map((path) => ({ path, sizeBytes: sizeByPath.get(path) }));
  const hasThumbnail = sizeByPath.has(documentRecord.thumbnailPath);
  const thumbnailPath = hasThumbnail ? documentRecord.thumbnailPath : contentPaths[0];
  return putRecord('documents', { ...documentRecord, ...getScanFields(pages, thumbnailPath) });
}

function repairDraft(previousDraft, sizeByPath) {
  const draft = {
    ...previousDraft,
    pages: previousDraft.pages.filter(
      ({ path, sourcePath }) => sizeByPath.has(path) && sizeByPath.has(sourcePath),
    ),
    pdf: sizeByPath.has(previousDraft.pdf?.path) ? previousDraft.pdf : null,
  };
  return isDraftEmpty(draft) ? removeRecord('drafts', draft) : putRecord('drafts', draft);
}

/** Returns the changes that remove missing pages, and the documents and drafts left with no file. */
export function repairFileReferences(state, { sizeByPath }) {
  const incompleteDocuments = listRecords(state.documents).filter((documentRecord) =>
    listDocumentPaths(documentRecord).some((path) => !sizeByPath.has(path)),
  );
  return [
    ...incompleteDocuments.map((documentRecord) => repairDocument(documentRecord, sizeByPath)),
    ...listScanDrafts(state).map((draft) => repairDraft(draft, sizeByPath)),
  ];
}

export function countIncompleteDocuments(state, { sizeByPath }) {
  return listRecords(state.documents).filter((documentRecord) =>
    listContentPaths(documentRecord).some((path) => !sizeByPath.has(path)),
  ).length;
}
