import difference from 'lodash/difference.js';
import {
  DOCUMENT_DIRECTORY,
  listDocumentPaths,
  listDraftPaths,
  listReferencedPaths,
} from '../documents/documentPaths.js';
import { selectPreviousRecord } from './changeSet.js';
import { JOURNAL_DIRECTORY } from './journal.js';
import { listRecords } from './selectors.js';

const PATH_LISTER_BY_COLLECTION = { documents: listDocumentPaths, drafts: listDraftPaths };

function listRecordPaths(collection, record) {
  return record ? PATH_LISTER_BY_COLLECTION[collection](record) : [];
}

/** Returns the elements of `paths` that no record of `state` references. */
export function filterUnreferencedPaths(state, paths) {
  const records = { documents: listRecords(state.documents), drafts: listRecords(state.drafts) };
  return difference(paths, listReferencedPaths(records));
}

async function deleteUnreferencedFiles(files, state, candidatePaths) {
  if (candidatePaths.length === 0) {
    return;
  }
  for (const path of filterUnreferencedPaths(state, candidatePaths)) {
    await files.deleteFile(path);
  }
}

function listReleasedPaths(previousState, change) {
  const { collection, record } = change;
  const previousRecord = selectPreviousRecord(previousState, change);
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
