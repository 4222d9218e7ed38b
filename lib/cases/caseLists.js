import orderBy from 'lodash/orderBy.js';
import { CASE_CONTENT_COLLECTIONS } from '../storage/collections.js';
import { selectRecords } from '../storage/selectors.js';

/** The most recently updated case comes first. */
export function sortCases(cases) {
  return orderBy(cases, 'updatedAt', 'desc');
}

/** Returns `{ collection, count }` for each collection in which the case `caseId` has records. */
export function countCaseContent(state, caseId) {
  return CASE_CONTENT_COLLECTIONS.map((collection) => ({
    collection,
    count: selectRecords(state, collection, caseId).length,
  })).filter(({ count }) => count > 0);
}
