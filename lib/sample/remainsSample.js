import { selectRecord } from '../storage/selectors.js';

/**
 * Returns `isSample` for a document or a standalone reminder. One that the user adds is real even
 * in a sample case, and a sample one becomes real when it moves out of the sample cases.
 */
export function remainsSample(state, previousRecord, { caseId, profileId }) {
  if (!previousRecord?.isSample) {
    return false;
  }
  const hasSameOwner = previousRecord.caseId === caseId && previousRecord.profileId === profileId;
  return hasSameOwner || selectRecord(state, 'cases', { id: caseId })?.isSample === true;
}
