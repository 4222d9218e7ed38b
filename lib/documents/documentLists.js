import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import { matchesAllTerms, normalizeSearchText, parseSearchTerms } from '../search/textMatching.js';
import { selectRecord } from '../storage/selectors.js';

/** The newest document comes first, and archived documents come last. */
export function sortDocuments(documents) {
  return orderBy(documents, ['isArchived', 'createdAt'], ['asc', 'desc']);
}

/** Returns the title of the document's case, the name of its profile, or undefined. */
export function selectOwnerName(state, { caseId, profileId }) {
  return caseId
    ? selectRecord(state, 'cases', { id: caseId })?.title
    : selectRecord(state, 'profiles', { id: profileId })?.name;
}

/** Returns the `profileId` of a document or draft, or else that of its case, or null. */
export function selectRelatedProfileId(state, { caseId, profileId }) {
  return profileId ?? selectRecord(state, 'cases', { id: caseId })?.profileId ?? null;
}

/** A null or omitted filter matches every document. `query` matches the name and the owner. */
export function filterDocuments(state, documents, { query = '', profileId, caseId, type }) {
  const terms = parseSearchTerms(query);
  function matchesQuery(record) {
    const text = `${record.name} ${selectOwnerName(state, record) ?? ''}`;
    return matchesAllTerms(normalizeSearchText(text), terms);
  }

  return documents
    .filter((record) => !type || record.type === type)
    .filter((record) => !caseId || record.caseId === caseId)
    .filter((record) => !profileId || selectRelatedProfileId(state, record) === profileId)
    .filter((record) => terms.length === 0 || matchesQuery(record));
}

/** Orders the documents of the case `caseId` first, then its profile's, then other profiles'. */
export function sortByRelevance(state, documents, caseId) {
  const caseProfileId = selectRelatedProfileId(state, { caseId });
  return sortBy(sortDocuments(documents), [
    (record) => record.caseId !== caseId,
    (record) => record.profileId === null,
    (record) => record.profileId !== caseProfileId,
  ]);
}
