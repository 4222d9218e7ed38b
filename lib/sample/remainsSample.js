import { selectRecord } from '../storage/selectors.js';

/**
 * Returns `isSample` for a document or a standalone reminder. One that the user adds is real even
 * in a sample case, and a sample one becomes real when it moves out of the sample.
 */
export function remainsSample(state, previousRecord, { caseId, profileId }) {
  if (!previousRecord?.isSample) {
    return false;
  }
  const hasSameOwner = previousRecord.caseId === caseId && previousRecord.profileId === profileId;
  const owner = caseId
    ? selectRecord(state, 'cases', { id: caseId })
    : selectRecord(state, 'profiles', { id: profileId });
  return hasSameOwner || owner?.isSample === true;
}
