// `records` maps a collection name to an array of records, as in a manifest.
import { listContentPaths, listDraftPaths } from '../documents/documentPaths.js';
import { CASE_CONTENT_COLLECTIONS } from '../storage/collections.js';

const PRIMARY_COLLECTIONS = ['cases', 'profiles', ...CASE_CONTENT_COLLECTIONS];
const COUNTED_COLLECTIONS = [...PRIMARY_COLLECTIONS, 'drafts', 'memoryStates', 'quizResults'];

/** Returns whether the user has saved a record of their own, apart from civics practice. */
export function hasRealRecords(state) {
  return PRIMARY_COLLECTIONS.some((collection) =>
    Object.values(state[collection]).some((records) => records.some(({ isSample }) => !isSample)),
  );
}

/** Returns `{ collection, count }` for each nonempty collection that the user knows by name. */
export function countRecords(records) {
  return COUNTED_COLLECTIONS.map((collection) => ({
    collection,
    count: records[collection].length,
  })).filter(({ count }) => count > 0);
}

/** Returns the `documents` and `drafts` of `manifest` that lack a page or their PDF. */
export function listIncompleteRecords({ records, files }) {
  const includedPaths = new Set(files.map(({ path }) => path));
  const isMissing = (path) => !includedPaths.has(path);
  return {
    documents: records.documents.filter((record) => listContentPaths(record).some(isMissing)),
    drafts: records.drafts.filter((draft) => listDraftPaths(draft).some(isMissing)),
  };
}
