import orderBy from 'lodash/orderBy.js';
import { CASE_CONTENT_COLLECTIONS } from '../storage/collections.js';
import { selectRecords } from '../storage/selectors.js';
import { FINISHED_CASE_STATUSES } from './caseSchema.js';

export const CASE_STATUS_FILTERS = ['all', 'open', 'finished'];

/** The most recently updated case comes first. */
export function sortCases(cases) {
  return orderBy(cases, 'updatedAt', 'desc');
}

function getStatusFilter({ status }) {
  return FINISHED_CASE_STATUSES.includes(status) ? 'finished' : 'open';
}

/** `statusFilter` is one of `CASE_STATUS_FILTERS`. A null `profileId` matches every case. */
export function filterCases(cases, { statusFilter, profileId }) {
  return cases
    .filter((caseRecord) => statusFilter === 'all' || getStatusFilter(caseRecord) === statusFilter)
    .filter((caseRecord) => profileId === null || caseRecord.profileId === profileId);
}

/** Returns `{ collection, count }` for each collection in which the case `caseId` has records. */
export function countCaseContent(state, caseId) {
  return CASE_CONTENT_COLLECTIONS.map((collection) => ({
    collection,
    count: selectRecords(state, collection, caseId).length,
  })).filter(({ count }) => count > 0);
}
