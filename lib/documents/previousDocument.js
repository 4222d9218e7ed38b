import maxBy from 'lodash/maxBy.js';
import { normalizeSearchText } from '../search/textMatching.js';
import { selectRecords } from '../storage/selectors.js';

/**
 * Returns the document that a new one probably renews: of the profile's documents with its name,
 * the last to expire before it. Returns undefined if there is none, or if that one is archived.
 */
export function selectPreviousDocument(state, { name, profileId, expiryDate }) {
  if (profileId === null || expiryDate === null) {
    return undefined;
  }
  const candidates = selectRecords(state, 'documents')
    .filter((record) => record.profileId === profileId)
    .filter((record) => record.expiryDate !== null && record.expiryDate < expiryDate)
    .filter((record) => normalizeSearchText(record.name) === normalizeSearchText(name));
  const previousDocument = maxBy(candidates, 'expiryDate');
  return previousDocument?.isArchived ? undefined : previousDocument;
}
