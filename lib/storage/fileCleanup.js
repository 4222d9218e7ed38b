import {
  DOCUMENT_DIRECTORY,
  listDocumentPaths,
  listDraftPaths,
} from '../documents/documentPaths.js';
import { JOURNAL_DIRECTORY } from './journal.js';
import { listRecords, selectRecord } from './selectors.js';

const PATH_LISTER_BY_COLLECTION = { documents: listDocumentPaths, drafts: listDraftPaths };

function listRecordPaths(collection, record) {
  return record ? PATH_LISTER_BY_COLLECTION[collection](record) : [];
}

export function listReferencedPaths(state) {
  return Object.entries(PATH_LISTER_BY_COLLECTION).flatMap(([collection, listPaths]) =>
    listRecords(state[collection]).flatMap(listPaths),
  );
}

async function deleteUnreferencedFiles(files, state, candidatePaths) {
  if (candidatePaths.length === 0) {
    return;
  }
  const referencedPaths = new Set(listReferencedPaths(state));
  for (const path of candidatePaths) {
    if (!referencedPaths.has(path)) {
      await files.deleteFile(path);
    }
  }
}

function listReleasedPaths(previousState, { collection, partitionId, id, record }) {
  const previousRecord = selectRecord(previousState, collection, { id, caseId: partitionId });
  const currentPaths = listRecordPaths(collection, record);
  return listRecordPaths(collection, previousRecord).filter((path) => !currentPaths.includes(path));
}

/** Deletes the files that a commit left without a reference. */
export function deleteReleasedFiles(files, { previousState, state, changes }) {
  const releasedPaths = changes
    .filter((change) => change.collection in PATH_LISTER_BY_COLLECTION)
    .flatMap((change) => listReleasedPaths(previousState, change));
  return deleteUnreferencedFiles(files, state, releasedPaths);
}

/** Deletes the files that an interrupted save or deletion left behind. Requires a healthy load. */
export async function deleteOrphanedFiles(files, repository) {
  const candidatePaths = (await files.listPaths())
    .filter((path) => [DOCUMENT_DIRECTORY, JOURNAL_DIRECTORY].includes(path.split('/')[0]))
    .filter((path) => path !== repository.getPendingJournalPath());
  await deleteUnreferencedFiles(files, repository.store.getState(), candidatePaths);
}
